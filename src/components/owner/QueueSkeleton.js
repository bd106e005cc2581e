import ListSkeleton from "../common/ListSkeleton";
import { TILE_SIZE } from "./TileHeading";

const QueueSkeleton = () => <ListSkeleton thumbnailSize={TILE_SIZE} />;

export default QueueSkeleton;
