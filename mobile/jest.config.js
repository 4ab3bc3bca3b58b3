module.exports = { preset: 'jest-expo', testMatch: ['**/__tests__/**/*.test.ts'] };
