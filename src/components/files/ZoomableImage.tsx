import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Image, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {createStyles, radius, shadows, spacing} from '../../styles';
import {IconButton} from '../common/IconButton';
import {ImageZoom} from './ImageZoom';

declare module 'react-native' {
  interface ImageProps {
    /** A documented Android prop that React Native's TypeScript types omit. */
    resizeMultiplier?: number;
  }
}

const ZOOM_STEP = 2;

/** Android decodes at this multiple of the view's size; a full-size scan can exhaust memory. */
const RESIZE_MULTIPLIER = 2;

type Props = {
  uri: string;
  label: string;
  /** Called if the phone cannot decode the image. */
  onError: () => void;
};

export function ZoomableImage({uri, label, onError}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [zoom] = useState(() => new ImageZoom());
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          style={styles.viewport}
          onLayout={({nativeEvent}) => {
            zoom.viewport = nativeEvent.layout;
          }}>
          <Animated.View style={[styles.fill, zoom.style]}>
            <Image
              source={{uri}}
              alt={label}
              resizeMode="contain"
              resizeMethod="resize"
              resizeMultiplier={RESIZE_MULTIPLIER}
              style={styles.fill}
              onLoad={({nativeEvent: {source}}) => {
                zoom.aspectRatio = source ? source.width / source.height : 1;
              }}
              onError={onError}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          color="primary"
          label={t('files.image.zoomOut')}
          onPress={() => zoom.scaleImage(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          color="primary"
          label={t('files.image.zoomIn')}
          onPress={() => zoom.scaleImage(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  fill: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  controls: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
