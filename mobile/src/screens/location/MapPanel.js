import { Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { fitCamera } from '@porchlight/core/geo';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useRuntime from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { themed } from '../../theme';
import { logFailure } from '../../utils/log';

// Leaves room for the avatar and caption of a pin at the edge.
const FIT_PADDING_PX = 170;
const FIT_SIZE_MIN_PX = 120;

/**
 * Shows `pins` on the injected MapView, with the camera fitted to `focusedCircles`, under any `children`.
 * Shows a notice instead if the map is not configured or fails.
 */
export default function MapPanel({ focusedCircles, style, noticeStyle, children, ...mapProps }) {
  const styles = useStyles();
  const { MapView } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const [fitSizePx, setFitSizePx] = useState(FIT_SIZE_MIN_PX);

  function handleLayout({ nativeEvent: { layout } }) {
    setFitSizePx(Math.max(FIT_SIZE_MIN_PX, Math.min(layout.width, layout.height) - FIT_PADDING_PX));
  }

  function handleError(error) {
    logFailure('Loading the map')(error);
    setHasFailed(true);
  }

  const renderFailure = (onRetry) => (
    <Notice tone="warning" text={t('map.failed')} style={noticeStyle}>
      <Button small look="outline" title={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );

  if (!MapView) return <Notice tone="info" icon="map" text={t('map.notSetUp')} style={noticeStyle} />;
  if (hasFailed) return renderFailure(() => setHasFailed(false));
  return (
    <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => renderFailure(resetErrorBoundary)}>
      <View testID="map-panel" style={[styles.panel, style]} onLayout={handleLayout}>
        <Suspense>
          <MapView camera={fitCamera(focusedCircles, fitSizePx)} onError={handleError} {...mapProps} />
        </Suspense>
        {children}
      </View>
    </ErrorBoundary>
  );
}

const useStyles = themed((colors) => ({
  panel: { overflow: 'hidden', backgroundColor: colors.well },
}));
