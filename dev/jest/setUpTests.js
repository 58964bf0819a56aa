const { configure } = require("@testing-library/react-native");

// The first render of a file loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
