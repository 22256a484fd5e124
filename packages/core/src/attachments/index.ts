export { extensionOf } from "./file-names";
export {
    boxFromDrag,
    fitInside,
    planDrawing,
    sendingSize,
    turnClockwise,
    turnedSize,
} from "./geometry";
export type { Drawing, PhotoEdit, Point, Rect, Size } from "./geometry";
export { layOutGrid } from "./grid";
export { offerFiles, takeOffers } from "./offers";
export { awaitsConnection, PendingSet } from "./pending-set";
export type { PendingItem } from "./pending-set";
export { claimsToBePhoto, isDisplayP3 } from "./photo-format";
export { assertDrawable, prepareFile, refusalOf, unknownType } from "./prepare";
export type {
    DrawnPhoto,
    PhotoSource,
    PickedFile,
    PreparationTools,
} from "./prepare";
