export interface WayAttributes {
  wayId: number;
  /** The value of the OpenStreetMap `highway` tag. */
  highway: string;
  surface: 'paved' | 'track' | 'trail';
  name: string | null;
  ref: string | null;
  /** 1: only in node order. -1: only against it. 0: both directions. */
  oneway: number;
  motorAccess: 'allowed' | 'private' | 'no_motor_vehicles';
  isRoundabout: boolean;
  isBridge: boolean;
  isTunnel: boolean;
  isFord: boolean;
}

export interface EncodedWay extends WayAttributes {
  /** A LineString in little-endian WKB. */
  line: Buffer;
  /** A `bigint[]` in PostgreSQL's binary format, with one element for each point of `line`. */
  nodeIds: Buffer;
}

/** The vertices of all ways share three arrays, since an object for each would dominate memory. */
export interface RoadWays {
  ways: { attributes: WayAttributes; firstVertex: number; lastVertex: number }[];
  lats: Float64Array;
  lons: Float64Array;
  nodeIds: Float64Array;
}

const WKB_HEADER_BYTES = 9;
const WKB_POINT_BYTES = 16;
const ARRAY_HEADER_BYTES = 20;
/** A 4-byte length, then the big-endian value. */
const ARRAY_ELEMENT_BYTES = 12;

function countPoints(line: Buffer): number {
  return (line.length - WKB_HEADER_BYTES) / WKB_POINT_BYTES;
}

function createView(buffer: Buffer): DataView {
  return new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
}

function readNodeId(nodeIds: DataView, index: number): number {
  const offset = ARRAY_HEADER_BYTES + index * ARRAY_ELEMENT_BYTES;
  return nodeIds.getInt32(offset + 4) * 2 ** 32 + nodeIds.getUint32(offset + 8);
}

/** Lists the fields, because a rest pattern is several times slower. */
function copyAttributes(way: WayAttributes): WayAttributes {
  return {
    wayId: way.wayId,
    highway: way.highway,
    surface: way.surface,
    name: way.name,
    ref: way.ref,
    oneway: way.oneway,
    motorAccess: way.motorAccess,
    isRoundabout: way.isRoundabout,
    isBridge: way.isBridge,
    isTunnel: way.isTunnel,
    isFord: way.isFord,
  };
}

export function decodeWays(encodedWays: readonly EncodedWay[]): RoadWays {
  const vertexCount = encodedWays.reduce((sum, { line }) => sum + countPoints(line), 0);
  const decoded: RoadWays = {
    ways: [],
    lats: new Float64Array(vertexCount),
    lons: new Float64Array(vertexCount),
    nodeIds: new Float64Array(vertexCount),
  };
  let firstVertex = 0;
  for (const way of encodedWays) {
    const lineView = createView(way.line);
    const nodeIdView = createView(way.nodeIds);
    const pointCount = countPoints(way.line);
    for (let index = 0; index < pointCount; index++) {
      const offset = WKB_HEADER_BYTES + index * WKB_POINT_BYTES;
      decoded.lons[firstVertex + index] = lineView.getFloat64(offset, true);
      decoded.lats[firstVertex + index] = lineView.getFloat64(offset + 8, true);
      decoded.nodeIds[firstVertex + index] = readNodeId(nodeIdView, index);
    }
    decoded.ways.push({
      attributes: copyAttributes(way),
      firstVertex,
      lastVertex: firstVertex + pointCount - 1,
    });
    firstVertex += pointCount;
  }
  return decoded;
}
