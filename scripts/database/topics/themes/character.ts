import type { ThemeDefinition } from './theme-definition';

export const CHARACTER_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Patience',
    aliases: `
      patient, patiently, impatience, impatient, waiting, wait, waiting on God, wait on the Lord,
      waiting on the Lord, God’s timing, longsuffering`,
    keyPassages: `
      Rom 12:12; Gal 6:9; Rom 8:25; Ps 37:7-9; Eph 4:2; 1Cor 13:4; Jas 5:7-8; Prov 14:29; Isa 40:31; Ps 27:13-14;
      Col 3:12; Jas 1:2-4; Gal 5:22-23; Phil 4:6; Lam 3:25-26; 2Pet 3:8-9; Eccl 7:8-9; Prov 15:18; Ps 40:1; Hab 2:3;
      Eccl 3:1; Ps 130:5-6; Isa 30:18; Mic 7:7; Jas 1:19`,
    navesEntries: ['Patience', 'Waiting', 'Longsuffering'],
  },
  {
    title: 'Gratitude',
    aliases: `
      grateful, gratefulness, thankful, thankfulness, thanks, thanksgiving, give thanks, giving thanks, thank you,
      appreciation`,
    keyPassages: `
      1Thess 5:16-18; Ps 107:1; Col 3:15-17; Phil 4:6; Ps 118:24; Ps 100:4-5; Eph 5:20; Jas 1:17; Ps 136:1; Col 4:2;
      2Cor 9:15; Ps 103:1-5; 1Chr 16:34; Col 2:6-7; Ps 9:1; Ps 50:23; Ps 95:2; 2Cor 4:15; Ps 28:7; Eph 1:16;
      Luke 17:15-18; 2Cor 9:11`,
    navesEntries: ['Thankfulness'],
  },
  {
    title: 'Wisdom',
    aliases: 'wise, wisely, discernment, discern, insight, understanding, wisdom and knowledge',
    keyPassages: `
      Jas 1:5; Jas 3:17; Prov 1:7; Prov 3:13-18; Prov 2:6; Prov 9:10; Eph 5:15-17; Prov 4:5-7; Prov 3:5-7;
      Prov 12:15; Prov 16:16; Prov 19:20; Ps 111:10; Col 3:16; Prov 18:15; Ps 90:12; Prov 17:27-28; Jas 3:13;
      Prov 11:2; Job 28:28; 1Kgs 3:9; Heb 5:14; 1John 4:1; Phil 1:9-10; Prov 10:23`,
    navesEntries: ['Wisdom > Spiritual', 'Wisdom > Spiritual, from God', 'Wisdom'],
  },
  {
    title: 'Humility',
    aliases: 'humble, humbled, humbly, humbleness, meek, meekness, lowliness',
    keyPassages: `
      Phil 2:3-8; Jas 4:10; Prov 22:4; 1Pet 5:5-6; Jas 4:6; Prov 11:2; Col 3:12; Eph 4:2; Luke 14:11; Mic 6:8;
      Prov 15:33; Matt 23:11-12; 2Chr 7:14; Prov 18:12; Rom 12:3; Matt 11:29; Prov 29:23; Rom 12:16; John 3:30;
      Ps 25:9; Matt 18:4; Matt 5:5; Luke 18:13-14; Prov 27:2; Ps 149:4`,
    navesEntries: ['Humility', 'Meekness'],
  },
  {
    title: 'Pride',
    aliases: 'proud, prideful, arrogance, arrogant, ego, haughty, boastful, conceited',
    keyPassages: `
      Prov 16:18; Prov 11:2; Jas 4:6; Prov 29:23; Prov 8:13; Prov 16:5; 1John 2:16; Gal 6:3; Prov 27:2; Phil 2:3;
      Prov 18:12; Prov 13:10; Jer 9:23-24; Prov 26:12; Rom 12:16; Prov 21:4; Ps 10:4; 1Pet 5:5-6; Prov 6:16-19;
      Jas 4:10; Rom 12:3; 1Cor 13:4; Isa 2:12; Luke 18:14; 2Tim 3:2`,
    navesEntries: ['Pride', 'Conceit'],
  },
  {
    title: 'Honesty',
    aliases: 'honest, integrity, truthful, truthfulness, telling the truth, lying, lies, liar, dishonesty, dishonest',
    keyPassages: `
      Prov 12:22; Col 3:9-10; Eph 4:25; Prov 11:3; Prov 10:9; Prov 19:1; Prov 6:16-19; 2Cor 8:21; Exod 20:16;
      Luke 16:10; Prov 19:9; Prov 28:6; Prov 12:19; Lev 19:11; Prov 20:7; John 8:32; 1Pet 3:10; John 8:44; Rev 21:8;
      Ps 101:7; Matt 5:37; Heb 13:18; Prov 24:26; 1Pet 3:16; 1John 3:18`,
    navesEntries: ['Honesty', 'Integrity', 'Falsehood', 'Dishonesty'],
  },
  {
    title: 'Self-control',
    aliases: 'self-discipline, discipline, disciplined, willpower, restraint, moderation',
    keyPassages: `
      Prov 25:28; Gal 5:22-23; 2Tim 1:7; 1Cor 9:24-27; 1Cor 10:13; Prov 16:32; 2Pet 1:5-7; Titus 2:11-12; Heb 12:11;
      1Pet 4:7; 1Pet 5:8; Titus 1:8; Jas 1:19; Rom 12:1-2; 1Cor 6:12; Prov 29:11; Prov 12:1; Luke 9:23; Ps 141:3;
      Gal 5:16; 1Tim 4:7-8; Prov 13:3; Prov 3:11-12; Rev 3:19`,
    navesEntries: ['Self-control', 'Temperance', 'Sobriety', 'Self-denial'],
  },
  {
    title: 'Temptation',
    aliases: 'tempted, tempt, tempting, temptations',
    keyPassages: `
      1Cor 10:13; Jas 1:12-15; Matt 26:41; Jas 4:7; Heb 2:18; Heb 4:15-16; Matt 6:13; Matt 4:1-11; Eph 6:11;
      1Pet 5:8-9; Gal 5:16; Luke 22:40; 2Tim 2:22; Mark 14:38; Ps 119:11; 1Tim 6:9; 2Pet 2:9; Gal 6:1; Rom 13:14;
      Jas 1:2-3; 1John 2:16; Prov 4:14-15; Luke 4:13; Gen 39:9`,
    navesEntries: ['Temptation'],
  },
  {
    title: 'Lust',
    aliases: 'lustful, lusting, pornography, porn, impure thoughts',
    keyPassages: `
      Matt 5:27-29; Gal 5:16; 1John 2:15-17; 2Tim 2:22; Job 31:1; 1Cor 6:18-20; Col 3:5; 1Thess 4:3-5; Jas 1:14-15;
      1Pet 2:11; Prov 6:25; Rom 13:14; 1Cor 10:13; Phil 4:8; Ps 119:37; Ps 101:3; Rom 8:6; Gal 5:24; Ps 119:9-11;
      Ps 51:10; Eph 5:3; Heb 13:4; 1Cor 6:13; Gal 5:19`,
    navesEntries: ['Lust', 'Chastity', 'Lasciviousness'],
  },
  {
    title: 'Speech',
    aliases: `
      words, tongue, the tongue, power of words, power of the tongue, taming the tongue, swearing, cussing,
      profanity, foul language, communication, complaining`,
    keyPassages: `
      Eph 4:29; Prov 18:21; Prov 15:1-2; Matt 12:34-37; Col 4:6; Prov 12:18; Jas 3:5-10; Prov 21:23; Ps 19:14;
      Jas 1:26; Prov 16:24; Ps 141:3; Jas 1:19; Prov 10:19; Col 3:8; Eph 5:4; Prov 15:4; Prov 13:3; Matt 15:11;
      1Pet 3:10; Prov 25:11; Prov 17:27-28; Luke 6:45; Phil 2:14; Exod 20:7`,
    navesEntries: ['Speaking > Wisdom in speaking', 'Words', 'Tongue', 'Speaking'],
  },
  {
    title: 'Gossip',
    aliases: 'gossiping, gossips, rumors, backbiting',
    keyPassages: `
      Prov 16:28; Eph 4:29; Prov 11:13; Prov 20:19; Prov 26:20-22; Jas 1:26; Jas 4:11; Lev 19:16; 1Tim 5:13;
      Exod 23:1; Prov 17:9; Ps 101:5; Prov 6:16-19; Titus 3:2; Matt 12:36; Prov 18:8; Prov 21:23; Ps 34:13;
      Rom 1:29-30; Prov 10:18-19; 2Cor 12:20; Ps 141:3; Prov 18:21`,
    navesEntries: ['Gossip', 'Talebearer', 'Slander'],
  },
  {
    title: 'Contentment',
    aliases: 'content, contented, satisfied, satisfaction, discontent, simplicity',
    keyPassages: `
      Phil 4:11-13; 1Tim 6:6-10; Heb 13:5; Luke 12:15; 2Cor 12:9-10; Matt 6:31-33; Ps 37:3-5; Ps 23:1; Eccl 5:10;
      Prov 30:8-9; Matt 6:25-26; Prov 19:23; Prov 16:8; Prov 14:30; Ps 16:5-6; Prov 15:16; Eccl 3:12-13; Ps 34:10;
      1Cor 7:17; Ps 107:9; 2Cor 9:8; Luke 3:14`,
    navesEntries: ['Contentment', 'Resignation'],
  },
  {
    title: 'Bitterness',
    aliases: 'bitter, resentment, resentful, grudge, grudges, holding a grudge, offended',
    keyPassages: `
      Eph 4:31-32; Heb 12:14-15; Lev 19:18; Col 3:12-13; Matt 6:14-15; Mark 11:25; Prov 10:12; Jas 1:19-20;
      Rom 12:17-21; Eph 4:26; Acts 8:22-23; Prov 14:10; Jas 3:14; 1Cor 13:4-5; Prov 19:11; Prov 20:22; Col 3:8;
      1John 2:9-11; Ps 73:21-23; Prov 15:1`,
    navesEntries: ['Malice', 'Forgiveness', 'Hatred'],
  },
  {
    title: 'Obedience',
    aliases: 'obey, obeying, obedient, obeyed, obeying God, obedience to God, surrender, submission to God',
    keyPassages: `
      John 14:15; Jas 1:22; 1Sam 15:22; Acts 5:29; Luke 6:46; Deut 28:1-2; 1John 5:2-3; John 14:21-23; Isa 1:19;
      Matt 7:21; Luke 11:28; Eph 6:1-3; Josh 1:8; Exod 19:5; 1Pet 1:14; Jas 4:7; Rom 12:1-2; Deut 11:1; Phil 2:8;
      Rom 6:16; John 15:14; Jer 7:23; Heb 13:17; Deut 5:33; 2John 1:6`,
    navesEntries: ['Obedience'],
  },
  {
    title: 'Thoughts',
    aliases: `
      thinking, mind, the mind, renewing the mind, renewing your mind, negative thoughts, positive thinking,
      positivity, mindset, attitude`,
    keyPassages: `
      Phil 4:8; Rom 12:2; 2Cor 10:3-5; Col 3:1-2; Isa 26:3; Prov 4:23; Eph 4:22-24; Rom 8:5-6; 2Tim 1:7; Phil 4:6-7;
      Ps 139:23-24; Isa 55:8-9; Ps 19:14; 1Pet 1:13; Phil 2:5; Matt 22:37; Heb 4:12; Ps 139:2; Prov 17:22;
      Mark 7:20-22; Josh 1:8; 1Cor 2:16`,
    navesEntries: ['Meditation', 'Heart > Renewed', 'Carnal mindedness'],
  },
];
