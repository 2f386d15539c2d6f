import { Menu, MenuItem } from '../../component/Menu';
import { ToolButton } from '../../component/ToolButton';
import { useRoom } from '../../theme';
import { useLivePage } from './useLivePage';

export type Destination = 'Gallery' | 'Settings' | 'TimeLapseSheet';

interface Props {
  page: ReturnType<typeof useLivePage>;
  annotating: boolean;
  moreOpen: boolean;
  onAnnotate(): void;
  onMore(): void;
  onOpen(route: Destination): void;
}

/** The three that never fold away, and that Present keeps. */
export function MainButtons(
  props: Pick<Props, 'page' | 'annotating' | 'onAnnotate'> & { small?: boolean },
) {
  const { page, annotating, onAnnotate, small } = props;
  return (
    <>
      {page.board === 'page' ? (
        <ToolButton lit small={small} label="Live" icon="video" onPress={page.goLive} />
      ) : (
        <ToolButton
          small={small}
          label={page.frozen ? 'Unfreeze' : 'Freeze'}
          icon={page.frozen ? 'play' : 'snowflake'}
          lit={page.frozen}
          onPress={page.toggleFreeze}
        />
      )}
      <ToolButton
        small={small}
        label="Annotate"
        icon="draw"
        lit={annotating}
        aria-expanded={annotating}
        onPress={onAnnotate}
      />
      <ToolButton main repeats small={small} label="Capture" icon="camera" onPress={page.capture} />
    </>
  );
}

/** A small window has room for six buttons, so there Time Lapse and Settings fold into More. */
export function LiveToolbar({ page, annotating, moreOpen, onAnnotate, onMore, onOpen }: Props) {
  const { compact } = useRoom();
  const scanning = page.scanId !== undefined;
  return (
    <>
      <MainButtons {...{ page, annotating, onAnnotate }} />
      <ToolButton
        label="Scan"
        icon="scanner"
        lit={scanning}
        aria-expanded={scanning}
        onPress={page.toggleScan}
      />
      {!compact && (
        <ToolButton
          label="Time Lapse"
          icon="timelapse"
          lit={page.shooting}
          onPress={() => onOpen('TimeLapseSheet')}
        />
      )}
      <ToolButton label="Gallery" icon="image-multiple" onPress={() => onOpen('Gallery')} />
      {compact ? (
        <ToolButton
          label="More"
          icon="dots-horizontal"
          lit={moreOpen}
          aria-expanded={moreOpen}
          onPress={onMore}
        />
      ) : (
        <ToolButton label="Settings" icon="cog" onPress={() => onOpen('Settings')} />
      )}
    </>
  );
}

type MoreProps = Pick<Props, 'onOpen'> & { onPresent(): void; onClose(): void };

/** A narrow window's header has no room for Present either. */
export function MoreMenu({ onOpen, onPresent, onClose }: MoreProps) {
  const { narrow } = useRoom();
  return (
    <Menu low name="More" onClose={onClose}>
      {narrow && <MenuItem label="Present" icon="fullscreen" onPress={onPresent} />}
      <MenuItem label="Time Lapse" icon="timelapse" onPress={() => onOpen('TimeLapseSheet')} />
      <MenuItem label="Settings" icon="cog" onPress={() => onOpen('Settings')} />
    </Menu>
  );
}
