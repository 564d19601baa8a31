import { html } from './html';

test('text stays text inside nested templates', () => {
  const items = ['<b>&'].map(name => html`<i>${name}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>&#60;b&#62;&#38;</i></p>');
});
