const { format } = require('node:util');

const unexpectedMessages = [];

// A test that expects a message mocks the method with jest.spyOn().
for (const method of ['error', 'warn']) {
  // Throwing here would let React or the app catch the error.
  console[method] = (...values) => unexpectedMessages.push(`console.${method}: ${format(...values)}`);
}

function assertNoMessages() {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
