/* global afterEach, beforeEach, expect, jest */
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 2000 });

beforeEach(() => {
  jest.spyOn(console, 'error');
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
