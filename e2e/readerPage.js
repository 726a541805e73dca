const { findDocument } = require('../dev/testAccounts');

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getIndicator = (page) => page.getByRole('button', { name: /Go to page$/ });
const getTop = async (locator) => (await locator.boundingBox()).y;

async function openReader(page, account, query, code = 'Part-145') {
  const { id } = await findDocument(account, code);
  await page.goto(`/app/documents/${id}?${query}`);
  await page.getByRole('document', { name: /^(PDF pages|Document text)$/ }).waitFor();
}

module.exports = { getButton, getIndicator, getTop, openReader };
