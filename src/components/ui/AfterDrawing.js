import useHasDrawn from '../hooks/useHasDrawn';

/** Keeps its children, which are out of sight, from holding back the screen's first frame. */
const AfterDrawing = ({children}) => useHasDrawn() && children;

export default AfterDrawing;
