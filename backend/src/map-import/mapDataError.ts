/** A fault in the operator's map files. The message names the file and the cause. */
export class MapDataError extends Error {}
