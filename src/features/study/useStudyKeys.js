// React Native reports key presses only to text inputs, so the shortcuts are in the web twin.
const useStudyKeys = () => {};

export default useStudyKeys;
