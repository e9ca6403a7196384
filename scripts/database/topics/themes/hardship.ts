import type { ThemeDefinition } from './theme-definition';

export const HARDSHIP_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Hope',
    aliases: 'hopeful, hoping, hoped, optimism, hope in God, hope in hard times',
    keyPassages: `
      Jer 29:11; Rom 15:13; Rom 12:12; Isa 40:31; Heb 11:1; Rom 8:24-25; Rom 5:2-5; 1Pet 1:3; Rom 15:4; Ps 39:7;
      Lam 3:21-24; Heb 10:23; Ps 42:11; 1Cor 13:13; Prov 23:18; Heb 6:19; Ps 130:5; Ps 71:14; Ps 31:24; Deut 31:6;
      2Cor 4:16-18; Titus 2:13; 1Pet 3:15; Ps 33:22; Rev 21:4`,
    navesEntries: ['Hope', 'Assurance'],
  },
  {
    title: 'Strength',
    aliases: 'strong, strengthen, be strong, weak, weakness, God’s strength, inner strength, strength in hard times',
    keyPassages: `
      Phil 4:13; Isa 41:10; Isa 40:28-31; Deut 31:6; 2Cor 12:9-10; Eph 6:10; Ps 46:1; Exod 15:2; Josh 1:9; Ps 28:7-8;
      Neh 8:10; Ps 73:26; 1Chr 16:11; Ps 27:1; 1Cor 10:13; 2Tim 1:7; Ps 18:1-2; Ps 31:24; Matt 11:28; Isa 12:2;
      Hab 3:19; Eph 3:16; Ps 29:11; 1Cor 16:13; Deut 20:4`,
    navesEntries: ['Power > Spiritual', 'Grace of God', 'Faith > Examples'],
  },
  {
    title: 'Courage',
    aliases: `
      courageous, brave, bravery, bold, boldness, confidence, confident, be strong and courageous,
      strength and courage`,
    keyPassages: `
      Josh 1:9; Deut 31:6-8; 2Tim 1:7; 1Cor 16:13; Ps 27:14; Prov 28:1; Ps 31:24; 1Chr 28:20; Isa 41:10; Ps 27:1-3;
      John 16:33; Phil 4:13; Eph 6:10; Ps 56:3-4; Heb 13:6; Heb 4:16; Heb 10:35-36; Prov 3:26; Josh 1:6-7;
      1Cor 15:58; Ps 23:4; Acts 4:29-31; Phil 1:6; Mark 5:36; Prov 3:5-6`,
    navesEntries: ['Courage', 'Boldness', 'Faith > Enjoined'],
  },
  {
    title: 'Encouragement',
    aliases: `
      encourage, encouraged, encouraging, encouraging others, discouraged, discouragement, uplifting, motivation,
      inspirational, disappointment, disappointed`,
    keyPassages: `
      1Thess 5:11; Josh 1:9; Isa 41:10; Isa 40:31; Heb 10:24-25; Phil 4:13; Jer 29:11; John 16:33; Rom 8:28;
      Deut 31:6-8; Prov 3:5-6; 2Tim 1:7; Matt 11:28; 2Cor 4:16-18; 2Cor 1:3-4; Rom 15:4-5; Ps 121:1-2; Rom 8:31;
      Ps 23:4; Phil 4:6-7; Eph 4:29; 1Cor 15:58; Ps 55:22; Heb 3:13; Ps 34:4`,
    navesEntries: [
      'Afflictions and adversities > Consolation in afflictions and adversities',
      'Righteous > Promises to the righteous, expressed or implied',
    ],
  },
  {
    title: 'Healing',
    aliases: `
      heal, healed, heals, healer, sick, sickness, ill, illness, disease, cancer, recovery, surgery,
      healing the sick, prayer for healing`,
    keyPassages: `
      Jer 17:14; Isa 53:4-5; Jas 5:14-16; 1Pet 2:24; Ps 103:2-5; Ps 147:3; Jer 30:17; Exod 15:26; Isa 41:10;
      Jer 33:6; Ps 41:3; 3John 1:2; Prov 17:22; Ps 30:2; Ps 107:19-20; Prov 4:20-22; Exod 23:25; 2Chr 7:14;
      Matt 10:1; Ps 6:2; Mark 5:34; Matt 11:28; Matt 10:8; Matt 9:35; Rev 21:4`,
    navesEntries: [
      'Disease',
      'Sick, the',
      'Afflictions and adversities > Deliverance from afflictions and adversities',
      'Miracles > Of Jesus, in chronological order',
    ],
  },
  {
    title: 'Suffering',
    aliases: `
      suffer, suffered, pain, trials, hardship, hard times, difficult times, tough times, adversity, tribulation,
      trials and tribulations, struggle, struggles`,
    keyPassages: `
      Rom 5:3-5; 1Pet 5:10; Rom 8:18; Jas 1:2-4; John 16:33; 2Cor 4:16-18; 1Pet 4:12-13; Rev 21:4; Ps 34:19;
      Rom 8:28; Jas 1:12; 2Cor 1:3-5; 1Pet 1:6-7; 2Tim 3:12; Isa 43:2; 2Cor 4:8-10; 1Pet 4:1; Isa 53:3-4; Phil 1:29;
      2Cor 12:9-10; 1Cor 10:13; 1Pet 2:21; Rom 8:35; Rom 12:12; Job 1:21`,
    navesEntries: [
      'Suffering',
      'Afflictions and adversities > Benefits of afflictions and adversities',
      'Afflictions and adversities > Consolation in afflictions and adversities',
      'Pain',
    ],
  },
  {
    title: 'Perseverance',
    aliases: `
      persevere, persevering, endurance, endure, enduring, persistence, steadfast, steadfastness, giving up,
      never give up, don’t give up, not giving up, determination, resilience, commitment`,
    keyPassages: `
      Gal 6:9; Jas 1:12; Rom 5:3-5; Jas 1:2-4; Heb 12:1-3; Heb 10:35-36; 2Thess 3:13; Col 1:11; Matt 24:13;
      Phil 3:13-14; 1Cor 15:58; 2Tim 4:7; Rom 12:12; Phil 1:6; Isa 40:31; 2Chr 15:7; 1Cor 9:24; Heb 10:23;
      Rev 3:10-11; Phil 4:13; 2Tim 2:12; Luke 18:1; Jas 5:11; Rom 2:7; 1Chr 16:11`,
    navesEntries: ['Perseverance', 'Stability'],
  },
  {
    title: 'Protection',
    aliases: `
      protect, protected, protector, safety, safe, refuge, shelter, danger, God’s protection, safe travel, travel`,
    keyPassages: `
      Ps 91:1-4; 2Thess 3:3; Isa 54:17; Ps 121:5-8; Isa 41:10; Ps 46:1; Deut 31:6; Prov 18:10; Ps 91:9-12; Ps 32:7;
      Ps 138:7; 2Tim 4:18; Ps 34:7; Ps 23:4; 2Sam 22:3-4; Eph 6:11; Ps 34:19; Ps 5:11; Ps 18:2; Nah 1:7; Isa 43:2;
      Heb 13:6; Exod 14:14; Ps 4:8; Ps 91:14-16`,
    navesEntries: ['God > Preserver', 'God > His preserving care exemplified'],
  },
  {
    title: 'Rest',
    aliases: `
      resting, tired, weary, weariness, exhausted, exhaustion, burnout, fatigue, sleep, insomnia, busyness,
      can’t sleep`,
    keyPassages: `
      Matt 11:28-30; Exod 33:14; Ps 4:8; Ps 127:2; Mark 6:31; Heb 4:9-11; Ps 23:1-3; Gen 2:2-3; Ps 37:7;
      Exod 20:8-10; Ps 46:10; Isa 40:28-31; Prov 3:24; Ps 62:1-2; Jer 6:16; Isa 30:15; Ps 3:5; Jer 31:25; Ps 116:7;
      Mark 2:27; Isa 26:3; Phil 4:6-7; Exod 34:21`,
    navesEntries: ['Rest', 'Peace > Spiritual', 'Sleep'],
  },
  {
    title: 'Death',
    aliases: 'die, dying, died, mortality, life after death, afterlife, fear of death',
    keyPassages: `
      John 11:25-26; Rev 21:4; Rom 14:8; 1Thess 4:13-14; Rom 6:23; Ps 23:4; 1Cor 15:51-57; Eccl 12:7; Phil 1:21-23;
      John 14:1-3; 2Cor 5:6-8; Ps 116:15; John 3:16; Heb 9:27; Luke 23:43; Rom 8:38-39; Rev 14:13; Matt 10:28;
      1Cor 15:26; Eccl 3:1-2; John 5:24; 1Thess 4:16-17; Eccl 9:5; Isa 25:8; Heb 2:14-15`,
    navesEntries: ['Death > Of the righteous', 'Death > Preparation for death', 'Death', 'Immortality'],
  },
  {
    title: 'Failure',
    aliases: 'fail, failed, failing, mistakes, making mistakes, setbacks, second chances, defeated',
    keyPassages: `
      Prov 24:16; 2Cor 12:9-10; Ps 37:23-24; Phil 4:13; Ps 73:26; Phil 3:13-14; Mic 7:8; Ps 145:14; Lam 3:22-23;
      1John 1:9; Rom 8:28; Jer 8:4; Rom 5:3-5; Ps 40:2-3; 2Cor 4:8-9; Rom 3:23; Rom 8:1; Jas 3:2; Luke 22:31-32;
      Josh 1:9; Jer 29:11; Prov 28:13; Heb 4:15-16`,
    navesEntries: ['Penitent', 'God > Mercy of God'],
  },
  {
    title: 'Addiction',
    aliases: 'addicted, addict, addictions, drugs, drug addiction, bad habits, smoking, substance abuse',
    keyPassages: `
      1Cor 10:13; 1Cor 6:12; Jas 4:7; 1Pet 5:8-10; John 8:34-36; Gal 5:1; 1Cor 6:19-20; 1John 2:16; Jas 1:12-15;
      Titus 2:11-12; Rom 6:12-14; Gal 5:16; Matt 26:41; Phil 4:13; Rom 5:3-5; 2Cor 5:17; Jas 5:16; Rom 13:14;
      Prov 20:1; Eph 5:18; Ps 50:15; Rom 12:1-2; 1Cor 15:33; Rom 7:18-19; 2Pet 2:19`,
    navesEntries: ['Temperance', 'Temptation > Resistance to', 'Self-denial'],
  },
  {
    title: 'Persecution',
    aliases: 'persecuted, persecute, bullying, bullied, mistreated',
    keyPassages: `
      2Tim 3:12; Matt 5:10-12; John 15:18-20; 1Pet 4:12-14; Matt 5:44; 2Cor 12:10; Luke 6:22; 1Pet 3:14-17;
      Rom 8:35-37; Rom 12:14; 1Pet 4:16; Matt 10:22; Rev 2:10; 1John 3:13; 2Cor 4:8-9; Acts 5:41; Mark 10:29-30;
      John 16:33; Rom 12:17-19; Acts 14:22; Heb 13:3; Deut 31:6`,
    navesEntries: ['Persecution'],
  },
  {
    title: 'Change',
    aliases: `
      changes, changing, new beginnings, fresh start, starting over, moving on, moving forward, letting go, the past,
      new year, transition`,
    keyPassages: `
      2Cor 5:17; Isa 43:18-19; Eccl 3:1; Rom 12:2; Jer 29:11; Phil 3:13-14; Lam 3:22-23; Josh 1:9; Heb 13:8; Mal 3:6;
      Deut 31:6; Ezek 36:26; Eph 4:22-24; Prov 3:5-6; Jas 1:17; Rev 21:5; Phil 4:6-7; Rom 8:28; Num 23:19; Isa 40:31;
      Ps 51:10; Prov 4:25-27; 2Cor 3:18; Job 8:7; Isa 65:17`,
    navesEntries: ['Regeneration', 'God > Immutable'],
  },
];
