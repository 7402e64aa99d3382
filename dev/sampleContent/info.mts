import type { InfoArticle } from '@dropby/feed-schema';

const ARTICLES: Omit<InfoArticle, 'order'>[] = [
  {
    id: 'what-to-bring',
    category: 'before',
    title: 'What to bring',
    bodyHtml: `<p>You don’t need much.</p>
      <ul><li><strong>Photo ID</strong>, and your donor card if you have one</li><li>The names of any medicines you take</li><li>Dates and places of recent trips abroad</li><li>A top with sleeves that roll above the elbow</li></ul>
      <p>Leave about an hour for the whole visit.</p>`,
  },
  {
    id: 'food-and-drink',
    category: 'before',
    title: 'Food and drink',
    bodyHtml: `<p><strong>Never give blood on an empty stomach.</strong> Eating and drinking well is the best way to avoid feeling faint.</p>
      <h2>The day before</h2><p>Eat as usual, drink plenty, skip alcohol and get a good night’s sleep.</p>
      <h2>On the day</h2><p>Have a meal that isn’t too fatty a few hours before. Drink about half a litre of water shortly before you give.</p>`,
  },
  {
    id: 'first-visit',
    category: 'day',
    title: 'Your first visit, step by step',
    bodyHtml: `<p>The visit takes about an hour. Giving blood takes about ten minutes of that.</p>
      <ol><li><strong>Welcome.</strong> You show your ID and fill in a health form.</li><li><strong>Health check.</strong> You go through your answers in private, and a drop of blood from your finger shows your haemoglobin level.</li><li><strong>Donation.</strong> You lie back while about 450 ml is collected with a new, sterile needle.</li><li><strong>Rest.</strong> You sit for 15 minutes with a drink and a snack.</li></ol>
      <blockquote><p>Tell the staff that it’s your first time. You can ask anything, and you can stop at any point.</p></blockquote>`,
  },
  {
    id: 'does-it-hurt',
    category: 'day',
    title: 'Does it hurt?',
    bodyHtml: `<p>You feel a sharp pinch for a second or two as the needle goes in. After that it <em>shouldn’t</em> hurt.</p>
      <p>If you feel pain, tingling or numbness, tell the staff straight away.</p>
      <h2>If needles make you nervous</h2><ul><li>Say so. The staff hear it every day.</li><li>Look away and breathe slowly.</li><li>Bring music, a podcast or a friend.</li></ul>`,
  },
  {
    id: 'feeling-faint',
    category: 'day',
    title: 'If you feel faint',
    bodyHtml: `<p>A few donors feel dizzy, hot or sick. It usually passes within minutes.</p>
      <h2>In the chair</h2><p>Tell the staff at once. Tensing your leg muscles for five seconds at a time helps to keep your blood pressure up.</p>
      <h2>After you leave</h2><ol><li>Lie down and raise your legs.</li><li>Stay there until you feel better, then get up slowly.</li><li>Drink something, and <strong>don’t drive</strong>.</li></ol>
      <p>If you faint or keep feeling unwell, get medical advice and tell the blood service.</p>`,
  },
  {
    id: 'recovery',
    category: 'after',
    title: 'Looking after yourself',
    bodyHtml: `<ul><li>Keep the dressing on for as long as the staff advise.</li><li>Drink extra fluids for a day, and avoid alcohol.</li><li>Leave heavy lifting, hard exercise and saunas until tomorrow.</li></ul>
      <h2>Bleeding or bruising</h2><p>If your arm bleeds, raise it and press firmly for five minutes. A small bruise is common, and something cold wrapped in a cloth helps. Get medical advice for growing pain, swelling or numbness.</p>
      <p><strong>If you fall ill within two weeks, tell the blood service.</strong> It may matter for the patient.</p>`,
  },
  {
    id: 'iron',
    category: 'after',
    title: 'Rebuilding your iron',
    bodyHtml: `<p>Each donation takes about 200 to 250 mg of iron with it. Your body needs some months to replace that from food.</p>
      <h2>Good sources</h2><ul><li>Lean red meat, fish and eggs</li><li>Lentils, beans and tofu</li><li>Dark green vegetables and fortified cereals</li></ul>
      <p>Vitamin C helps you absorb iron, while tea and coffee with a meal hinder it. If you give often or feel unusually tired, ask the staff or your doctor about your iron stores.</p>`,
  },
  {
    id: 'who-can-give',
    category: 'who',
    title: 'Who can give blood?',
    bodyHtml: `<p>Most healthy adults can. You need to:</p>
      <ul><li>be <strong>18 to 65</strong> years old</li><li>weigh at least <strong>50 kg</strong></li><li>feel well on the day</li></ul>
      <p>You don’t need to know your blood group. Staff check your health at every visit and make the final decision.</p>`,
  },
  {
    id: 'when-to-wait',
    category: 'who',
    title: 'When you need to wait',
    bodyHtml: `<p>Most reasons not to give are only temporary.</p>
      <ul><li>A tattoo or piercing: <strong>4 months</strong></li><li>A fever or antibiotics: <strong>2 weeks</strong> after you are well and have finished the course</li></ul>
      <p>Pregnancy, surgery, dental work, some medicines and travel to certain countries can also mean a wait. Ask the blood service before you set out.</p>`,
  },
  {
    id: 'how-often',
    category: 'who',
    title: 'How often can I give?',
    bodyHtml: `<p>Leave at least <strong>56 days</strong> between whole blood donations.</p>
      <p>In any 365 days, women can give up to <strong>4</strong> times and men up to <strong>5</strong>. The limits differ because women tend to have smaller iron stores.</p>
      <p>Save each donation in the app, and Settings shows your next date.</p>`,
  },
];

export const SAMPLE_INFO_ARTICLES: InfoArticle[] = ARTICLES.map((article, order) => ({
  ...article,
  order,
}));
