const {configure} = require('@testing-library/react-native');

// Only a failing query waits this long, so the value allows for a loaded machine.
configure({asyncUtilTimeout: 20_000});
