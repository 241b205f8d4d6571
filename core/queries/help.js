export const queryTicketsByMember = (memberId) => ({
  from: 'helpTickets',
  where: [['memberId', '==', memberId]],
  orderBy: [['updatedAt', 'desc']],
});

export const queryTicket = (ticketId) => ({ doc: `helpTickets/${ticketId}` });

export const queryReportsByReviewer = (adminId) => ({
  from: 'reports',
  where: [['reviewerIds', 'array-contains', adminId]],
  orderBy: [['createdAt', 'desc']],
});

export const querySupportTickets = (status) => ({
  scope: 'group',
  from: 'helpTickets',
  where: [['status', '==', status]],
  orderBy: [['updatedAt', 'desc']],
});

export const querySupportReports = (status) => ({
  scope: 'group',
  from: 'reports',
  where: [
    ['recipient', '==', 'support'],
    ['status', '==', status],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const queryOpenAdminReports = () => ({
  from: 'reports',
  where: [
    ['recipient', '==', 'admins'],
    ['status', '==', 'open'],
  ],
});
