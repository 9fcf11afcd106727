/* global afterEach, beforeEach, expect, jest */
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 2000 });

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-01-08T00:00:00Z'));
  jest.spyOn(console, 'error');
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
