import { Fragment, useState } from 'react';
import ErrorMessage from './ErrorMessage.js';
import { useApi, useRequest } from './hooks.js';
import { STRINGS, formatDateTime } from './strings.js';

export default function ReportDetail({ report }) {
  const api = useApi();
  const request = useRequest();
  const [files, setFiles] = useState(null);
  const callReportAction = (action) => api.callAction(action, { reportId: report.id }, report.familyId);
  const handleShowFiles = () =>
    request.run(async () => setFiles(await callReportAction('support.getReportMedia')));
  const handleClose = () => request.run(() => callReportAction('support.closeReport'));

  const fields = [
    [STRINGS.reportedBy, report.reporterName],
    [STRINGS.reportedMember, report.reportedName],
    [STRINGS.reportedAt, formatDateTime(report.createdAt)],
    [STRINGS.targetKind[report.targetKind], report.text],
    [STRINGS.note, report.note],
    [STRINGS.reference, `families/${report.familyId}/${report.targetPath}`],
  ].filter(([, value]) => value);

  return (
    <>
      <h2>
        {STRINGS.reason[report.reason]}{' '}
        <span className={`status ${report.status}`}>{STRINGS.status[report.status]}</span>
      </h2>
      <dl>
        {fields.map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
      </dl>
      {files?.map(({ type, url }, index) => (
        <a key={url} href={url} target="_blank" rel="noreferrer">
          {STRINGS.openFile[type]} {index + 1}
        </a>
      ))}
      <ErrorMessage text={request.error} />
      <div className="actions">
        {report.status === 'open' && (
          <button className="primary" disabled={request.isPending} onClick={handleClose}>
            {STRINGS.closeReport}
          </button>
        )}
        {report.mediaIds.length > 0 && !files && (
          <button disabled={request.isPending} onClick={handleShowFiles}>
            {STRINGS.showFiles}
          </button>
        )}
      </div>
    </>
  );
}
