import type { ThemeDefinition } from './theme-definition';

export const SPIRITUAL_LIFE_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Faith',
    aliases: 'believe, believing, belief, have faith, faith in God, faith in Jesus, walk by faith',
    keyPassages: `
      Heb 11:1; Heb 11:6; 2Cor 5:7; Rom 10:17; Eph 2:8-9; Matt 21:21-22; Mark 11:22-24; Matt 17:20; Prov 3:5-6;
      Jas 2:14-19; Luke 1:37; Jas 1:5-6; Mark 9:23; 1Cor 2:5; Gal 2:20; 1Cor 16:13; Rom 1:17; 1John 5:4; John 3:16;
      Rom 5:1; 1Pet 1:7-9; Heb 12:2; 2Tim 4:7; Luke 17:5-6; Jas 2:24-26`,
    navesEntries: ['Faith'],
  },
  {
    title: 'Trust',
    aliases: `
      trusting, trusted, trust God, trust in God, trusting God, trusting in God, trust in the Lord, trusting others,
      uncertainty, God is in control`,
    keyPassages: `
      Prov 3:5-6; Ps 56:3-4; Jer 17:7-8; Isa 26:3-4; Ps 37:3-6; Ps 9:10; Ps 28:7; Ps 13:5; Ps 62:8; Ps 118:8;
      Rom 8:28; Ps 20:7; Ps 91:1-2; Ps 143:8; Ps 112:7; Prov 29:25; Ps 40:4; Jer 29:11; Isa 12:2; Josh 1:9;
      Mark 11:24; Ps 46:10; Nah 1:7; Ps 31:14-15; Matt 6:25`,
    navesEntries: ['Faith > Enjoined', 'Faith > Examples', 'Faith > General passages'],
  },
  {
    title: 'Doubt',
    aliases: 'doubts, doubting, doubted, doubtful, unbelief, questioning God, lack of faith, losing faith',
    keyPassages: `
      Jas 1:5-8; Matt 21:21; Mark 9:23-24; Matt 14:29-31; John 20:27-29; Jude 1:22; Mark 11:22-24; Prov 3:5-6;
      Luke 24:38; Heb 11:6; Heb 11:1; Rom 4:20-21; Isa 41:10; Matt 28:17; Rom 14:23; Matt 17:20; Rom 10:17;
      2Tim 2:13; Ps 94:19; Matt 11:2-5; Ps 13:1-2; 2Cor 5:7; Heb 3:12`,
    navesEntries: ['Doubting', 'Assurance', 'Unbelief'],
  },
  {
    title: 'Prayer',
    aliases: `
      pray, praying, prayed, prayers, how to pray, power of prayer, answered prayer, unanswered prayer,
      talking to God`,
    keyPassages: `
      Phil 4:6-7; 1Thess 5:16-18; Matt 6:9-13; Mark 11:24; Matt 6:5-8; Jas 5:16; 1John 5:14-15; Rom 8:26; Jer 33:3;
      John 15:7; Matt 7:7-8; Col 4:2; Jer 29:12-13; Eph 6:18; Matt 26:41; Luke 11:9; Luke 18:1; 2Chr 7:14;
      1Tim 2:1-2; Heb 4:16; Ps 145:18; John 14:13-14; Rom 12:12; Ps 34:17; Matt 18:19-20`,
    navesEntries: ['Prayer', 'Prayerfulness'],
  },
  {
    title: 'Worship',
    aliases: 'worshiping, worshipping, praise, praising, praising God, praise and worship, adoration, singing',
    keyPassages: `
      John 4:23-24; Ps 95:1-6; Rom 12:1; Ps 150; Ps 100; Col 3:16; Heb 13:15; Ps 29:2; Heb 12:28; Isa 12:5; Luke 4:8;
      Rev 4:11; Ps 34:1-3; Eph 5:19; Ps 103:1; Ps 99:5; Ps 96:9; Ps 63:3-4; 1Chr 16:29; Ps 86:9-10; Ps 66:4;
      Isa 25:1; Ps 145:3; Acts 16:25`,
    navesEntries: ['Worship > Other passages', 'Worship', 'Praise'],
  },
  {
    title: 'Fasting',
    aliases: 'fast, fasted, fasts, prayer and fasting, fasting and prayer, Lent',
    keyPassages: `
      Matt 6:16-18; Isa 58:3-7; Joel 2:12-13; Acts 13:2-3; Acts 14:23; Ezra 8:21-23; Dan 10:3; Esth 4:16; Matt 4:1-4;
      Neh 1:4; Luke 2:37; Exod 34:28; Dan 9:3; Luke 4:1-4; Ps 35:13; Matt 9:14-15; Jonah 3:5; Ps 69:10;
      Luke 18:11-14; 2Chr 20:3; 2Sam 12:16`,
    navesEntries: ['Fasting'],
  },
  {
    title: 'Scripture',
    aliases: `
      Bible, the Bible, scriptures, God’s word, word of God, Bible study, reading the Bible, studying the Bible`,
    keyPassages: `
      2Tim 3:16-17; Ps 119:105; Heb 4:12; Josh 1:8; Matt 4:4; Ps 119:9-11; Isa 40:8; Rom 15:4; Isa 55:10-11;
      Jas 1:22; 2Tim 2:15; John 17:17; Rom 10:17; 2Pet 1:20-21; Ps 1:1-3; Matt 24:35; Col 3:16; John 1:1; Ps 19:7-8;
      Prov 30:5; Acts 17:11; Ps 119:18; Eph 6:17; 1Pet 2:2; Luke 11:28`,
    navesEntries: ['Word of God > Other passages', 'Word of God'],
  },
  {
    title: 'Spiritual growth',
    aliases: `
      growth, growing in faith, maturity, spiritual maturity, discipleship, following Jesus, fruit of the Spirit,
      fruits of the Spirit, closer to God, seeking God, abiding`,
    keyPassages: `
      2Pet 3:18; Gal 5:22-25; Col 1:9-10; 1Pet 2:2-3; 2Pet 1:5-8; John 15:4-8; Eph 4:13-16; Col 2:6-7; Phil 1:6;
      Rom 12:2; Heb 5:12-14; Heb 6:1; Luke 9:23; Jas 4:8; 2Cor 3:18; Jer 29:13; Matt 6:33; Ps 1:1-3; Jas 1:2-4;
      Phil 3:12-14; 1Cor 13:11; John 8:31-32; Matt 28:19-20; Luke 14:27; 2Tim 3:16-17`,
    navesEntries: [
      'Grace of God > Growth in grace of God',
      'Discipleship',
      'Righteousness > Fruits of righteousness',
      'Seekers',
    ],
  },
  {
    title: 'Evangelism',
    aliases: `
      evangelize, witnessing, sharing the gospel, sharing your faith, spreading the gospel, great commission,
      missions, missionary, making disciples`,
    keyPassages: `
      Matt 28:18-20; Mark 16:15-16; Acts 1:8; Rom 1:16; 1Pet 3:15; Rom 10:13-17; Matt 5:14-16; 2Cor 5:20;
      Matt 9:37-38; 2Tim 4:5; Isa 6:8; Matt 4:19; Acts 20:24; Matt 24:14; 1Cor 9:22; Col 4:5-6; Acts 13:47; Ps 96:3;
      2Tim 4:2; John 14:6; Prov 11:30; John 20:21; Luke 19:10; Ps 105:1; 1Pet 2:9`,
    navesEntries: ['Missions', 'Testimony > Religious', 'Zeal, religious'],
  },
  {
    title: 'Spiritual warfare',
    aliases: `
      armor of God, armour of God, full armor of God, spiritual battle, spiritual attack, devil, resist the devil,
      strongholds, victory`,
    keyPassages: `
      Eph 6:10-18; 2Cor 10:3-5; Jas 4:7; 1Pet 5:8-9; Isa 54:17; 1John 4:4; Luke 10:19; 2Thess 3:3; Rom 8:37;
      Rev 12:11; John 10:10; 1Cor 15:57; Col 2:15; Deut 28:7; 1John 5:4-5; Matt 18:18; Zech 4:6; 1Tim 6:12;
      John 16:33; Deut 20:4; Ps 91:1-4; 2Chr 20:15; Matt 16:18; Rom 8:31; 2Kgs 6:16-17`,
    navesEntries: ['Temptation > Resistance to', 'Watchfulness', 'Satan > Other passages'],
  },
  {
    title: 'Spiritual gifts',
    aliases: 'gifts of the Spirit, gifts of the Holy Spirit, gifts, talents, abilities',
    keyPassages: `
      1Cor 12:4-11; Rom 12:4-8; 1Pet 4:10-11; Eph 4:11-13; 1Cor 12:27-31; 1Cor 14:1; Jas 1:17; 2Tim 1:6; Rom 11:29;
      1Tim 4:14; 1Cor 13:1-2; 1Cor 14:12; Matt 25:14-15; Heb 2:4; Eph 2:10; Exod 31:3-5; 1Cor 7:7; 1Cor 12:1;
      Acts 2:17-18; Rom 1:11`,
    navesEntries: ['Charism', 'Gifts from God > Spiritual', 'Miracles > Miraculous gifts of the Holy Spirit'],
  },
  {
    title: 'Blessings',
    aliases: 'blessing, blessed, bless, God’s blessings, favor, God’s favor, abundance, birthday',
    keyPassages: `
      Num 6:24-26; Jas 1:17; Phil 4:19; 2Cor 9:8; Eph 1:3; Deut 28:1-6; Luke 6:38; Mal 3:10; Jer 17:7-8; Matt 5:3-12;
      Prov 10:22; John 1:16; Ps 1:1-3; 3John 1:2; Gen 12:2-3; Ps 34:8; Jer 29:11; Ps 5:12; Ps 84:11; Exod 23:25;
      Ps 67:1; Ps 90:17; Ps 20:4; Ps 23:5-6; Isa 41:10`,
    navesEntries: ['Blessing > Spiritual, from God', 'Blessing > Temporal, from God', 'Blessing'],
  },
  {
    title: 'God’s promises',
    aliases: `
      promises, promise, promises of God, faithfulness, faithful, God’s faithfulness, faithfulness of God,
      God is faithful`,
    keyPassages: `
      2Cor 1:20; Lam 3:22-23; 2Pet 1:4; Jer 29:11; Num 23:19; Heb 10:23; Deut 7:9; Isa 41:10; Josh 23:14; 2Tim 2:13;
      Rom 8:28; Phil 4:19; 1Cor 10:13; 2Thess 3:3; 1John 1:9; 1Cor 1:9; 2Pet 3:9; Josh 21:45; Isa 40:29-31;
      Matt 11:28-29; Deut 31:8; Ps 36:5; Rom 4:20-21; 1Thess 5:24; Luke 16:10`,
    navesEntries: [
      'God > Faithfulness of God',
      'Righteous > Promises to the righteous, expressed or implied',
      'Faithfulness',
    ],
  },
];
