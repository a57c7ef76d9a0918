// A phone has no history but the navigator's own.

const useBrowserHistory = () => ({});

export default useBrowserHistory;
