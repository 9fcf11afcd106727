import { test } from './fixtures';

test('Account', async ({ app, seededCustomer, profile, captureScreen }) => {
  const { account, common } = app.texts;
  await app.open(seededCustomer);
  await app.openTab('Account');
  await captureScreen('account');
  for (const [name, button] of Object.entries({
    name: profile.customerName,
    language: account.language,
  })) {
    await app.pressButton(button);
    await captureScreen(`account-${name}`);
    await app.pressButton(common.back);
  }
  await app.pressButton(account.feedback.title);
  await captureScreen('account-feedback');
  await app.fillField(account.feedback.label, 'Tolong tambahkan Gang Mawar');
  await app.pressButton(account.feedback.send);
  await captureScreen('account-feedback-sent');
  await app.pressButton(common.done);
  await app.pressButton(account.signOut.action);
  await captureScreen('account-sign-out');
  await app.pressButton(common.cancel);
  await app.pressButton(account.deletion.title);
  await captureScreen('account-delete');
  await app.pressButton(account.deletion.action);
  await captureScreen('account-delete-confirmation');
});

test('addresses and contacts', async ({ app, seededCustomer, profile, captureScreen }) => {
  const { account, common } = app.texts;
  await seededCustomer.post('/emergency-contacts', {
    name: profile.partner.name,
    phone: '081355500104',
    relation: 'Kakak',
  });
  await app.open(seededCustomer);
  await app.openTab('Account');
  await app.pressButton(account.addresses.title);
  await captureScreen('account-addresses');
  await app.pressButton('Rumah');
  await captureScreen('account-address-editor');
  await app.pressButton(common.back);
  await app.pressButton(common.back);
  await app.pressButton(account.contacts.title);
  await captureScreen('account-contacts');
  await app.pressButton(account.contacts.add);
  await app.fillField(account.contacts.name, 'Tini Rahayu');
  await app.fillField(app.texts.signIn.phoneLabel, '0813 5550 0102');
  await app.pressButton(common.save);
  await captureScreen('account-contact-editor');
  await app.fillField(account.contacts.relation, 'Ibu');
  await app.pressButton(common.save);
  await app.pressButton(account.contacts.add);
  await captureScreen('account-contact-limit');
});

test('child editor', async ({ app, page, seededCustomer, captureScreen }) => {
  const { child, common } = app.texts;
  await app.open(seededCustomer);
  await app.openTab('Account');
  await app.pressButton(child.listTitle);
  await captureScreen('account-children');
  await app.pressButton(child.add);
  await captureScreen('child-new');
  await app.pressButton(child.chooseSchool);
  await captureScreen('child-school-search-empty');
  await page.getByRole('searchbox').fill('sdn wonoasri');
  await app.getButton('SD Negeri').waitFor();
  await captureScreen('child-school-search');
  await app.pressButton(common.closeSearch);
  await app.pressButton(common.back);
  await app.getText('4B').click();
  await captureScreen('child-edit');
  await app.pressButton(common.delete);
  await captureScreen('child-delete-confirmation');
});
