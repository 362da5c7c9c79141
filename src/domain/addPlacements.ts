import { CoverageGrid } from './coverageGrid';
import { MAX_PLACEMENT_COUNT, type Placement } from './placement';
import { getFootprint, getUnitBoardSize, type BoardGeometry } from './placementFootprint';
import { PLAIN_STYLE } from './stickerStyle';

type PlacementIdentity = Pick<Placement, 'id' | 'boardId' | 'stickerId'>;

const INITIAL_PROPERTIES = { x: 0.5, y: 0.5, scale: 1, rotation: 0, locked: false, ...PLAIN_STYLE };

/**
 * Appends a placement for each of `identities` at the least covered position, and moves no other.
 * Those that would exceed `MAX_PLACEMENT_COUNT` are left out.
 */
export function addPlacements(
  placements: Placement[],
  identities: PlacementIdentity[],
  { aspect, stickerSizes }: BoardGeometry,
): Placement[] {
  const boardSize = getUnitBoardSize(aspect);
  const getBox = (placement: Placement) =>
    getFootprint(placement, stickerSizes[placement.stickerId], boardSize);
  const grid = new CoverageGrid(boardSize);
  for (const placement of placements) grid.addBox(getBox(placement));

  const result = [...placements];
  for (const identity of identities) {
    if (result.length >= MAX_PLACEMENT_COUNT) break;
    const centered = { ...identity, ...INITIAL_PROPERTIES, z: (result.at(-1)?.z ?? -1) + 1 };
    const placement = { ...centered, ...grid.findLeastCoveredPosition(getBox(centered)) };
    grid.addBox(getBox(placement));
    result.push(placement);
  }
  return result;
}
