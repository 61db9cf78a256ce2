const path = require('node:path');
const {projects, testTimeout} = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'encryption',
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/encryption'],
  modulePathIgnorePatterns: [],
  testTimeout,
};
