import {configure} from '@testing-library/react-native';
import {crashlytics, killApp} from './index';

configure({asyncUtilTimeout: 60_000});

// React takes a stack trace for each element that it makes, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset's is a mock, which would record each of React's calls.
performance.now = Date.now;

// A flow waits on a real server, whose answers cannot arrive inside act().
const logError = console.error;
console.error = (message, ...rest) => /not wrapped in act|support act/.test(message) || logError(message, ...rest);

// The navigation mock's own warning, at every start.
const logWarning = console.warn;
console.warn = (message, ...rest) => /^\[remx\]/.test(message) || logWarning(message, ...rest);

afterEach(async () => {
    await killApp();
    expect(crashlytics.recorded).toEqual([]);
});
