/** A cell's text does not say what its column needs. The message completes `"<text>" …`. */
export class CellError extends Error {}

/** The text is of the right kind for its column, but could be read in more than one way. */
export class UnclearCell extends CellError {}
