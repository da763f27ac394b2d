import path from "node:path";
import { gridOn } from "../places/store/grid.js";

export const mapPath = dir => path.join(dir, "map.sqlite");

/** Tiles are cut for these zooms, and the map enlarges the last. */
export const ZOOMS = { least: 0, most: 15 };

/** Each shape is stored once for every band that draws it, in the detail of its last zoom. */
export const BANDS = [5, 7, 9, 11, 13, ZOOMS.most];

export const tileDegreesAt = zoom => 360 / 2 ** zoom;

const LEVEL_RATIO = 4;

/**
 * A band's grids, finest first. A shape is filed by its centre in the first whose cells are
 * as large as it is, so a tile need look only half a cell beyond its edges.
 */
export const levelsOf = (shelves, band) => {
	const levels = [];
	for (let degrees = tileDegreesAt(band); !(levels.at(-1)?.degrees >= 360);) {
		levels.push({ degrees, grid: gridOn(shelves, `${band}/${levels.length}`, degrees) });
		degrees *= LEVEL_RATIO;
	}
	return levels;
};
