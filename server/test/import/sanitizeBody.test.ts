import { expect, it } from 'vitest';
import { sanitizeBody } from '../../src/import/articles/sanitizeBody';

it.each([
  [
    'keeps formatting',
    '<h2>A</h2><ul><li><b>B</b></li></ul>',
    '<h2>A</h2><ul><li><b>B</b></li></ul>',
  ],
  ['keeps a deletion visible', '<del>9:00</del> 10:00', '<s>9:00</s> 10:00'],
  ['keeps a telephone link', '<a href="tel:+4412">Call</a>', '<a href="tel:+4412">Call</a>'],
  ['resolves a link', '<a href="../book">A</a>', '<a href="https://blood.example/book">A</a>'],
  ['removes attributes', '<p style="color:red" onclick="run()">A</p>', '<p>A</p>'],
  ['removes active content', 'A<script>run()</script><style>p{}</style><iframe></iframe>', 'A'],
  ['unwraps a script link', '<a href=" JavaScript:run()">A</a>', 'A'],
  ['removes a data image', 'A<img src="data:image/png;base64,AA">', 'A'],
  ['removes a tracking pixel', 'A<img src="pixel.gif" width="1" height="1">', 'A'],
  [
    'restores a WordPress emoji',
    'A <img src="1fa78.png" alt="🩸" class="wp-smiley" /> B',
    'A 🩸 B',
  ],
  ['separates nested divs', '<div>A<div>B</div>C</div>D', 'A<br />B<br />C<br />D'],
  ['adds no break between blocks', '<div><p>A</p></div><div><p>B</p></div>', '<p>A</p><p>B</p>'],
  [
    'writes a table as lines',
    '<table><tbody><tr><th>Mon</th><td>9-13</td></tr><tr><th>Tue</th><td>14-18</td></tr></table>',
    'Mon 9-13<br />Tue 14-18',
  ],
])('%s', (_, html, expected) => {
  expect(sanitizeBody(html, 'https://blood.example/news/')).toBe(expected);
});
