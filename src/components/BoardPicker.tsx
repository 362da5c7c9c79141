import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ASPECT_RATIOS } from '../domain/board';
import type { BoardSummary } from '../domain/savedBoard';
import { useBoards } from '../queries/useBoards';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles, useTheme } from '../ui/useTheme';
import { BoardThumbnail } from './BoardThumbnail';
import { CreateBoardSheet } from './CreateBoardSheet';
import { useBoardLimit } from './useBoardLimit';

const FRAME_ASPECT_RATIO = ASPECT_RATIOS['3:4'];

interface BoardPickerProps {
  isOpen: boolean;
  title: string;
  /** Also called before `onPick`, and when the picker gives way to the form for a new board. */
  onClose: () => void;
  onPick: (board: BoardSummary) => void;
}

/** A sheet for choosing an existing board or creating one. */
export function BoardPicker({ isOpen, title, onClose, onPick }: BoardPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: boards = [] } = useBoards();
  const { requestNewBoard } = useBoardLimit();
  const [isCreating, setIsCreating] = useState(false);

  function startCreating() {
    onClose();
    setIsCreating(true);
  }

  function pickBoard(board: BoardSummary) {
    onClose();
    onPick(board);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={title} onClose={onClose}>
        <View style={styles.grid}>
          <Tile
            title={t('library.boardPicker.newBoard')}
            onPress={() => requestNewBoard(startCreating)}
          >
            <View style={styles.newBoard}>
              <PlusIcon size={28} weight="bold" color={colors.accent} />
            </View>
          </Tile>
          {boards.map((board) => (
            <Tile
              key={board.id}
              title={board.title}
              subtitle={t('library.boardPicker.stickerCount', { count: board.placementCount })}
              onPress={() => pickBoard(board)}
            >
              <BoardThumbnail
                board={board}
                borderRadius={radii.board}
                style={ASPECT_RATIOS[board.aspect] < FRAME_ASPECT_RATIO ? styles.tall : styles.wide}
              />
            </Tile>
          ))}
        </View>
      </Sheet>
      <CreateBoardSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={onPick}
      />
    </>
  );
}

interface TileProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ title, subtitle, onPress, children }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.frame}>{children}</View>
      <Text variant="label" numberOfLines={2} isCentered>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered>
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginHorizontal: -6 },
  tile: { width: '33.33%', paddingHorizontal: 6 },
  frame: {
    aspectRatio: FRAME_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
  },
  tall: { height: '100%' },
  wide: { width: '100%' },
  newBoard: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.board,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
}));
