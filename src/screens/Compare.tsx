import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../component/EmptyState';
import { Notice, NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import { useMeasured } from '../component/useMeasured';
import type { ScreenProps } from '../navigation/routes';
import { comparisonTarget, openComparison } from '../store/board/compare';
import { useOpening } from '../store/board/useOpening';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { ColoursProvider } from './shared/colours';
import { Notices } from './shared/Notices';
import { SavedCard } from './shared/SavedCard';
import { useGalleryBoard } from './shared/useGalleryBoard';

export function Compare({ navigation, route }: ScreenProps<'Compare'>) {
  const { photoIds } = route.params;
  const typing = useIsTyping('gallery');
  const [annotating, setAnnotating] = useState(false);
  const [room, onLayout] = useMeasured();
  const { opened, error } = useOpening(
    photoIds.join(),
    room && (signal => openComparison(photoIds, room, signal)),
  );
  const { dirty, saving, saved, saveAs, question } = useGalleryBoard('gallery', 'comparison');

  return (
    <Screen
      header={
        typing ? (
          <TextEntry board="gallery" />
        ) : (
          <>
            <BackButton onPress={navigation.goBack} />
            <ScreenTitle>{`Compare ${photoIds.length} photos`}</ScreenTitle>
          </>
        )
      }
      toolbar={
        <>
          <ToolButton
            label="Annotate"
            icon="draw"
            lit={annotating}
            aria-expanded={annotating}
            disabled={!opened || typing}
            onPress={() => setAnnotating(!annotating)}
          />
          <ToolButton
            main
            label="Save"
            icon="content-save"
            disabled={!opened || saving || (saved !== null && !dirty)}
            onPress={() => saveAs(comparisonTarget())}
          />
        </>
      }
    >
      {opened ? (
        <ColoursProvider>
          <MarkedStage board="gallery" name="Compared photos" annotating={annotating}>
            {saved && <SavedCard key={saved.id} photo={saved} />}
            <NoticeLayer>
              <Notices />
            </NoticeLayer>
          </MarkedStage>
        </ColoursProvider>
      ) : (
        <View style={styles.room} onLayout={onLayout}>
          {error === null ? (
            <EmptyState message="Laying the photos side by side…" />
          ) : (
            <NoticeLayer>
              <Notice title="These photos cannot be compared" detail={error} />
            </NoticeLayer>
          )}
        </View>
      )}
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
