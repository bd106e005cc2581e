export const TILES_ASSET = require("../../assets/map/seoul.pmtiles");
export const GLYPHS_ASSET = require("../../assets/map/glyphs/Pretendard-SemiBold/0-255.pbf");
