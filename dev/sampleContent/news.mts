import type { NewsItem } from '@dropby/feed-schema';

const DAY_MS = 86_400_000;
const DAYS_BETWEEN_ITEMS = 5;

/** `imageBaseUrl` serves dev/preview/public/images. */
export function createSampleNews(now: Date, imageBaseUrl: string): NewsItem[] {
  const items = [
    {
      id: 'o-negative-appeal',
      title: 'O negative donors, we need you this week',
      summary: 'Stocks of the group that doctors reach for in emergencies are running low.',
      imageUrl: `${imageBaseUrl}/appeal.svg`,
      bodyHtml: `<p>When there is no time to test a patient’s blood group, doctors use <strong>O negative</strong> red cells. This week, hospitals have needed more than usual.</p>
        <h2>How you can help</h2>
        <ul><li>If you are O negative and due to give, come to any drive.</li><li>If you don’t know your group, come anyway. We’ll tell you afterwards.</li><li>If you can’t give, share a drive with a friend.</li></ul>
        <blockquote><p>Red cells keep for only five to six weeks, so the shelves have to be refilled all year.</p></blockquote>
        <p>Questions? <a href="mailto:donors@example.org">Write to the donor team</a>.</p>`,
    },
    {
      id: 'open-all-night',
      title: 'Lantern Yard stays open all night',
      summary: 'For four days our Manchester centre welcomes donors around the clock.',
      imageUrl: `${imageBaseUrl}/night.svg`,
      bodyHtml: `<p>Shift workers tell us that daytime drives are hard to reach. So for four days, Lantern Yard Donor Centre <em>doesn’t close at all</em>.</p>
        <p>There is no need to book. Have a meal and plenty of water first, and don’t give blood at the end of a sleepless night.</p>`,
    },
    {
      id: 'bring-a-friend',
      title: 'Bring a friend this month',
      summary: 'A first donation is easier with someone you know in the next chair.',
      imageUrl: null,
      bodyHtml: `<p>Many donors first came because somebody asked them. This month, be that somebody.</p>
        <figure><img src="${imageBaseUrl}/friends.svg" alt="Three smiling drops side by side" width="800" height="400"><figcaption>We’ll seat you together when we can.</figcaption></figure>
        <ol><li>Pick a drive on the map.</li><li>Tap <strong>Share</strong> and send it to a friend.</li><li>Stay for a drink and a biscuit afterwards.</li></ol>`,
    },
    {
      id: 'where-blood-goes',
      title: 'Where your blood goes next',
      summary: 'One donation is separated into parts that can help up to three patients.',
      imageUrl: `${imageBaseUrl}/friends.svg`,
      bodyHtml: `<p>Your donation is tested, then spun to separate it into three parts.</p>
        <h3>Red cells</h3><p>They carry oxygen, and help people with anaemia or heavy blood loss.</p>
        <h3>Platelets</h3><p>They help blood to clot, and often go to people having cancer treatment.</p>
        <h3>Plasma</h3><p>It carries clotting proteins and antibodies, and can be frozen until it is needed.</p>`,
    },
    {
      id: 'new-venue-chester',
      title: 'A new venue in Chester',
      summary: 'Rowan Court Parish Rooms joins our regular round.',
      imageUrl: null,
      bodyHtml: `<p>Our mobile team now stops at Rowan Court Parish Rooms. The hall is on the ground floor and has step-free access.</p>
        <p>Open the drive in the list and tap the heart to keep it among your favourite sites.</p>`,
    },
    {
      id: 'host-a-drive',
      title: 'Could your hall host a drive?',
      summary: 'We are looking for warm, level rooms with space for six donor chairs.',
      imageUrl: null,
      bodyHtml: `<p>Drives close to home bring in more donors. If you look after a hall, a canteen or a gym, we would love to hear from you.</p>
        <p><a href="https://example.org/host">See what a venue needs</a>.</p>`,
    },
  ];
  return items.map((item, itemIndex) => ({
    ...item,
    publishedAt: new Date(
      now.getTime() - (1 + itemIndex * DAYS_BETWEEN_ITEMS) * DAY_MS,
    ).toISOString(),
  }));
}
