import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Column from '../../components/common/Column';
import ErrorNotice from '../../components/common/ErrorNotice';
import Spinner from '../../components/common/Spinner';
import { RADIUS } from '../../constants/theme';
import { useFullSizeUriQuery, useThumbnailUri } from '../../hooks/photos/usePhotoUri';

/** The height of the sheet's margins, title, caption and footer. */
const SHEET_FRAME_HEIGHT = 240;

/** Shows the thumbnail until the full-size image has loaded. */
export default function FullSizePhoto({ photo, caption }) {
  const { height: windowHeight } = useWindowDimensions();
  const thumbnailUri = useThumbnailUri(photo);
  const { data: fullSizeUri, error, isPending, isFetching, refetch } = useFullSizeUriQuery(photo);
  const uri = fullSizeUri ?? thumbnailUri;
  const size = {
    aspectRatio: photo.width / photo.height,
    maxHeight: Math.max(windowHeight - SHEET_FRAME_HEIGHT, windowHeight / 2),
  };

  return (
    <Column flex={1}>
      {uri && (
        <View>
          <Image
            source={{ uri }}
            accessible
            aria-label={`Progress photo, ${caption}`}
            resizeMode="contain"
            style={[styles.image, size]}
          />
          {isFetching && (
            <Spinner label="Loading full size" size={32} style={StyleSheet.absoluteFill} />
          )}
        </View>
      )}
      <AppText variant="label" align="center">
        {caption}
      </AppText>
      {isPending && !isFetching && (
        <AppText variant="small" tone="secondary" align="center">
          Full size needs a connection
        </AppText>
      )}
      <ErrorNotice error={error} onRetry={refetch} />
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', alignSelf: 'center', borderRadius: RADIUS.control },
});
