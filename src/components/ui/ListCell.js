// On a phone a covered screen keeps its layout, so FlashList's own cell will do.
export default undefined;
