/** An offline pack covers this distance on each side of its route. */
export const PACK_BUFFER_M = 2000;
