import type { Card } from '@/cards';

const HOUR_MS = 3_600_000;

const samples: (Pick<Card, 'title' | 'body' | 'target'> & { ageInHours: number })[] = [
  {
    title: 'College essay',
    ageInHours: 0,
    target: { kind: 'limit', unit: 'words', amount: 250 },
    body: [
      'The summer I turned twelve, my grandmother handed me the key to her workshop and told me not to fix anything.',
      '“Look first,” she said. “A clock will tell you what is wrong if you let it.” So I looked. I sat under the window with a stopped clock in my lap and learned how long an afternoon can be.',
      'By August I could name every wheel. I still had not repaired a single clock, but I had stopped guessing, and that turned out to be the harder skill.',
      'I think of her workshop whenever a problem set will not come out. I put down the pencil, sit under the window, and look first.',
    ].join('\n\n'),
  },
  {
    title: 'Chapter 3: The crossing',
    ageInHours: 24,
    target: { kind: 'goal', unit: 'words', amount: 40 },
    body: 'By morning the river had taken the lower field, and the ferryman would not look at it. He coiled his rope, uncoiled it, and coiled it again.\n\n“Tomorrow,” he said. It was what he had said the day before, and the river had risen a foot since then.',
  },
  {
    title: 'Conference abstract',
    ageInHours: 96,
    target: { kind: 'limit', unit: 'words', amount: 25 },
    body: 'We followed forty community gardens over three growing seasons to learn why some keep their volunteers and others lose them. Gardens with a shared meal kept twice as many, whatever the size of the harvest.',
  },
  {
    title: 'Toast for the wedding',
    ageInHours: 320,
    body: 'I have known the groom for twenty years and have been asked to mention none of them. So I will talk about the last two, which have been the best.',
  },
];

export function buildSampleCards(now: number): Card[] {
  return samples.map(({ ageInHours, ...content }, index) => {
    const timestamp = new Date(now - ageInHours * HOUR_MS).toISOString();
    const id = `00000000-0000-4000-8000-00000000000${index}`;
    return { id, ...content, createdAt: timestamp, updatedAt: timestamp };
  });
}
