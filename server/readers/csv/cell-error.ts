/** A cell's text does not say what its column needs. The message completes `"<text>" …`. */
export class CellError extends Error {}
