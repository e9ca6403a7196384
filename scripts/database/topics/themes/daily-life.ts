import type { ThemeDefinition } from './theme-definition';

export const DAILY_LIFE_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Money',
    aliases: `
      finances, financial, finance, wealth, wealthy, riches, rich, love of money, prosperity, stewardship,
      saving money, possessions`,
    keyPassages: `
      1Tim 6:9-10; Heb 13:5; Matt 6:24; Eccl 5:10; Matt 6:19-21; Prov 22:7; Prov 13:11; 1Tim 6:17-19; Luke 12:15;
      Prov 3:9-10; Phil 4:19; Mal 3:10; Deut 8:18; Prov 10:22; Luke 16:10-13; Prov 13:22; Matt 6:31-33; Rom 13:8;
      Prov 21:20; 2Cor 9:6-8; Luke 14:28; Prov 22:1; Prov 11:28; Mark 10:23-25; Prov 10:4`,
    navesEntries: ['Riches', 'Rich, the', 'Steward', 'Frugality', 'Prosperity', 'Money'],
  },
  {
    title: 'Greed',
    aliases: 'greedy, materialism, covet, coveting, covetousness, selfishness, selfish, gambling, lottery',
    keyPassages: `
      Luke 12:15-21; 1Tim 6:9-10; Heb 13:5; Matt 6:24; Eccl 5:10; Prov 28:25; Prov 15:27; Prov 11:24; Prov 13:11;
      Col 3:5; Exod 20:17; Phil 2:3-4; 1John 2:16; Matt 6:19-21; Prov 28:20-22; Mark 8:36; Eph 5:5; 1Cor 6:10;
      Prov 1:19; Prov 23:4-5; 1Cor 10:24; 1John 3:17; 2Tim 3:2; Jas 3:16`,
    navesEntries: ['Covetousness', 'Avarice', 'Selfishness'],
  },
  {
    title: 'Debt',
    aliases: 'debts, borrowing, borrow, loans, lending, owing money',
    keyPassages: `
      Rom 13:7-8; Prov 22:7; Ps 37:21; Prov 22:26-27; Deut 28:12; Deut 15:6; Matt 6:12; Luke 14:28; Matt 5:42;
      Exod 22:25; Deut 15:1-2; Ps 112:5; Luke 6:34-35; Prov 3:27-28; 2Kgs 4:7; Phil 4:19; Matt 6:24; Heb 13:5;
      Prov 21:5; 1Tim 5:8`,
    navesEntries: ['Debt', 'Borrowing', 'Lending', 'Debtor', 'Creditor'],
  },
  {
    title: 'Generosity',
    aliases: `
      generous, giving, cheerful giver, tithe, tithes, tithing, tithes and offerings, charity, donating, sharing`,
    keyPassages: `
      2Cor 9:6-8; Acts 20:35; Luke 6:38; Prov 11:24-25; Mal 3:8-10; Prov 19:17; Prov 3:9-10; Matt 6:1-4;
      1Tim 6:17-19; Mark 12:41-44; Heb 13:16; 1John 3:17; Matt 6:21; Prov 22:9; Deut 15:10-11; Luke 21:1-4; Ps 112:5;
      2Cor 9:10-11; Lev 27:30; Matt 23:23; Deut 16:17; 1Cor 16:2; Prov 3:27; Gen 14:19-20; 2Cor 8:12`,
    navesEntries: ['Giving', 'Liberality', 'Tithes', 'Alms'],
  },
  {
    title: 'Work',
    aliases: `
      working, hard work, working hard, work ethic, career, employment, jobs, workplace, labor, diligence, diligent,
      business, new job`,
    keyPassages: `
      Col 3:23-24; Prov 16:3; Prov 14:23; 2Thess 3:10-12; Gen 2:15; Eccl 9:10; Prov 12:11; Prov 13:4; 1Cor 15:58;
      Prov 12:24; 1Cor 10:31; Col 3:17; Ps 90:17; Prov 22:29; Eph 4:28; Prov 6:6-8; Prov 10:4; 1Tim 5:8;
      1Thess 4:11-12; Gal 6:9; Prov 21:5; Phil 4:13; Ps 128:2; Eph 6:7; Prov 18:9`,
    navesEntries: ['Industry', 'Labor', 'Diligence', 'Employee', 'Employer'],
  },
  {
    title: 'Laziness',
    aliases: `
      lazy, sloth, slothful, slothfulness, sluggard, idle, idleness, procrastination, procrastinate, procrastinating`,
    keyPassages: `
      Prov 13:4; Prov 6:6-11; 2Thess 3:10-12; Prov 10:4-5; Col 3:23; Prov 18:9; Prov 20:4; Prov 21:25; Prov 19:15;
      Prov 12:24; Prov 24:30-34; Prov 14:23; 1Tim 5:8; Eccl 10:18; Prov 26:13-16; Rom 12:11; Eccl 9:10; Eph 5:15-17;
      Prov 27:1; Eccl 11:4; Prov 20:13; Jas 4:17; Heb 6:12; John 9:4; Prov 15:19`,
    navesEntries: ['Slothfulness', 'Idleness', 'Procrastination', 'Industry'],
  },
  {
    title: 'Success',
    aliases: 'successful, succeed, achievement, goals, ambition, graduation',
    keyPassages: `
      Prov 16:3; Josh 1:7-8; Ps 37:4-5; Phil 4:13; Jer 29:11; Ps 1:1-3; Prov 3:1-6; 1Kgs 2:3; Matt 6:33; Matt 16:26;
      Deut 8:18; Jas 4:10; Luke 16:10; Ps 20:4; Prov 16:9; Prov 21:5; Gen 39:2-3; Phil 3:13-14; Prov 15:22; Ps 127:1;
      Col 3:23; 3John 1:2`,
    navesEntries: ['Prosperity', 'Industry', 'Ambition'],
  },
  {
    title: 'Guidance',
    aliases: `
      guide, direction, decisions, decision making, making decisions, choices, God’s will, will of God,
      God’s guidance, confusion, confused, lost, stuck`,
    keyPassages: `
      Prov 3:5-6; Ps 32:8; Jas 1:5-6; Ps 119:105; Isa 30:21; John 16:13; Ps 25:4-5; Prov 16:9; Rom 12:2; Jer 29:11;
      Isa 58:11; Prov 11:14; Ps 37:23-24; Phil 4:6-7; Prov 15:22; Matt 7:7-8; Jer 33:3; Ps 25:9; John 14:26;
      Ps 143:8-10; 1Thess 5:18; Eph 5:15-17; 1John 5:14; Mic 6:8; 1Cor 14:33`,
    navesEntries: ['God > Guide', 'Counsel', 'Will > Of God, the supreme rule of duty', 'Wisdom > Spiritual, from God'],
  },
  {
    title: 'Purpose',
    aliases: `
      purpose in life, purpose of life, life purpose, meaning of life, calling, destiny, God’s plan,
      God’s plan for us, God’s purpose, future, the future, plans, planning`,
    keyPassages: `
      Jer 29:11; Rom 8:28; Eph 2:10; Prov 19:21; Prov 16:9; Ps 138:8; Eccl 12:13-14; Prov 3:5-6; Isa 43:7;
      Prov 16:3-4; 1Pet 2:9; Jer 1:5; Ps 139:13-16; 2Tim 1:9; Col 1:16; Matt 28:19-20; Rom 12:2; Phil 1:6;
      1Cor 10:31; Mic 6:8; Job 42:2; Matt 6:33-34; Eccl 3:1; Ps 57:2; Jas 4:13-15`,
    navesEntries: ['Man > Design of the creation of man', 'Call', 'God > Guide', 'God > Providence of God'],
  },
  {
    title: 'Identity',
    aliases: `
      identity in Christ, who I am in Christ, self-worth, worth, self-esteem, self-image, self-love, insecurity,
      insecure, worthless, child of God, image of God, not good enough, unworthy, useless`,
    keyPassages: `
      2Cor 5:17; Ps 139:13-16; 1Pet 2:9; Gen 1:27; Eph 2:10; Gal 2:20; John 1:12; 1John 3:1-2; Jer 1:5; Luke 12:6-7;
      1Sam 16:7; Rom 5:8; Jer 29:11; Eph 1:4-5; Col 3:1-3; Gal 3:26-28; Rom 8:14-17; Isa 43:1; Isa 43:4;
      1Cor 6:19-20; John 15:15; Matt 10:29-31; Rom 8:1; Phil 3:20; Zeph 3:17`,
    navesEntries: ['Man > Created in the image of God', 'Adoption', 'Righteous > Described'],
  },
  {
    title: 'Beauty',
    aliases: 'beautiful, inner beauty, appearance, body image, modesty, modest, ugly, feeling fat',
    keyPassages: `
      1Pet 3:3-4; Prov 31:30; 1Sam 16:7; Ps 139:13-14; Song 4:7; Eccl 3:11; 1Tim 2:9-10; Gen 1:27; Eph 2:10;
      2Cor 4:16; Ps 27:4; Prov 31:25-26; Isa 40:8; Isa 52:7; Matt 6:28-29; Ps 34:5; 1Cor 6:19-20; Isa 61:3; Isa 62:3`,
    navesEntries: ['Beauty', 'Modesty', 'Women > Good'],
  },
  {
    title: 'Health',
    aliases: `
      healthy, fitness, exercise, the body, your body, body is a temple, diet, wellness, self-care, overeating,
      gluttony`,
    keyPassages: `
      1Cor 6:19-20; 3John 1:2; 1Cor 10:31; 1Tim 4:8; Prov 17:22; 1Cor 3:16-17; Prov 3:7-8; Rom 12:1; Prov 4:20-22;
      Exod 15:26; 1Cor 9:24-27; Exod 23:25; Jer 33:6; Prov 16:24; Prov 14:30; Prov 23:20-21; Dan 1:12-15; Gen 1:29;
      Eph 5:29; Isa 40:29-31; Prov 31:17; Phil 3:19; Prov 25:16`,
    navesEntries: ['Body', 'Temperance', 'Gluttony'],
  },
  {
    title: 'Alcohol',
    aliases: `
      drinking, drinking alcohol, drunk, drunkenness, getting drunk, alcoholism, alcoholic, beer, liquor, sobriety`,
    keyPassages: `
      Eph 5:18; Prov 20:1; Prov 23:29-35; Gal 5:19-21; 1Tim 5:23; Isa 5:11; Rom 14:21; Prov 23:20-21; Prov 31:4-7;
      1Cor 6:9-10; Rom 13:13; 1Pet 5:8; Eccl 9:7; Ps 104:14-15; Isa 5:22; John 2:7-10; 1Tim 3:8; 1Cor 6:12; Hos 4:11;
      Lev 10:9; Luke 21:34; 1Cor 10:31; Titus 2:3; 1Pet 4:3; 1Cor 6:19-20`,
    navesEntries: ['Drunkenness', 'Temperance', 'Sobriety', 'Abstinence, total'],
  },
  {
    title: 'Provision',
    aliases: 'provide, provider, God provides, God will provide, God’s provision, unemployment, daily bread',
    keyPassages: `
      Phil 4:19; Matt 6:31-33; Matt 6:25-26; 2Cor 9:8-10; Ps 34:9-10; Ps 23:1; Matt 7:7-11; Luke 12:24; Rom 8:32;
      Ps 37:25; Gen 22:14; Mal 3:10; Ps 84:11; Ps 145:15-16; 2Pet 1:3; Matt 6:11; Eph 3:20; Jas 1:17; Ps 81:10;
      Heb 13:5; Deut 2:7; 1Kgs 17:14-16; Ps 107:9; Job 38:41`,
    navesEntries: ['God > Providence of God', 'Blessing > Temporal, from God'],
  },
  {
    title: 'Leadership',
    aliases: 'leader, leaders, leading, servant leadership, pastors, mentoring',
    keyPassages: `
      Mark 10:42-45; 1Tim 4:12; Phil 2:3-4; 1Tim 3:1-7; Prov 11:14; Heb 13:7; Heb 13:17; Matt 20:25-28; Exod 18:21;
      1Pet 5:2-4; John 13:13-17; Acts 20:28; Ps 78:72; Prov 29:2; Jas 3:1; Titus 1:7-9; Luke 22:26; Rom 12:8;
      2Tim 2:15; Prov 16:12; Luke 12:48; Gal 6:9; 2Tim 2:2; Matt 7:12; Prov 4:23`,
    navesEntries: ['Elder', 'Rulers'],
  },
  {
    title: 'Serving others',
    aliases: `
      serve, serving, service, serving God, servanthood, helping, helping others, help others, volunteering,
      ministry, good deeds`,
    keyPassages: `
      1Pet 4:10-11; Gal 5:13-14; Mark 10:44-45; Matt 25:35-40; Phil 2:3-7; Heb 13:16; Gal 6:2; Acts 20:35;
      John 13:12-15; Matt 5:16; Heb 6:10; Col 3:23-24; Prov 19:17; Rom 12:10-13; Jas 2:14-17; Luke 6:38;
      1John 3:17-18; Gal 6:9-10; Matt 20:26-28; Prov 3:27; John 12:26; Josh 24:15; Matt 23:11; Eph 2:10;
      John 15:12-13`,
    navesEntries: ['Beneficence', 'Unselfishness', 'Kindness'],
  },
  {
    title: 'Poverty',
    aliases: `
      poor, the poor, helping the poor, caring for the poor, needy, homeless, homelessness, feeding the hungry,
      widows and orphans`,
    keyPassages: `
      Prov 19:17; Prov 14:31; Deut 15:7-11; 1John 3:17-18; Matt 25:35-40; Prov 22:9; Prov 31:8-9; Prov 28:27;
      Jas 1:27; Isa 58:6-10; Jas 2:14-17; Luke 6:20-21; Prov 21:13; Ps 82:3-4; Luke 3:11; Jas 2:5; Prov 29:7;
      Luke 14:13-14; Lev 19:9-10; Ps 41:1; 2Cor 8:9; Prov 14:21; Luke 4:18; Prov 17:5; Luke 12:33`,
    navesEntries: ['Poor > Duty to', 'Poverty', 'Poor'],
  },
  {
    title: 'Justice',
    aliases: 'injustice, social justice, fairness, unfair, oppressed, do justice',
    keyPassages: `
      Mic 6:8; Isa 1:17; Amos 5:24; Prov 21:15; Prov 31:8-9; Ps 82:3-4; Isa 61:8; Isa 30:18; Zech 7:9-10; Jer 22:3;
      Ps 106:3; Rom 12:19; Prov 28:5; Lev 19:15; Deut 16:20; Ps 37:27-29; Eccl 3:17; Ps 89:14; Ps 33:5; Prov 21:3;
      Deut 32:4; Luke 18:7-8; Matt 23:23; Prov 29:7; Isa 58:6`,
    navesEntries: ['Justice', 'Injustice', 'Oppression'],
  },
  {
    title: 'Equality',
    aliases: 'racism, racist, prejudice, discrimination, diversity, favoritism, partiality, ethnicity',
    keyPassages: `
      Gal 3:28; Acts 17:26; Acts 10:34-35; Gen 1:26-27; Rom 2:11; Rom 10:12-13; Rev 7:9; Jas 2:8-9; Jas 2:1-4;
      1Sam 16:7; Col 3:11; John 7:24; John 13:34; 1John 2:9-11; Eph 2:14; 1Cor 12:12-13; Prov 22:2; Lev 19:33-34;
      Deut 10:17; Mark 12:31; Mal 2:10; Rev 5:9; John 13:16`,
    navesEntries: ['Man > Equality of man', 'Respect of persons', 'God > Impartial', 'Race'],
  },
  {
    title: 'Government',
    aliases: 'politics, political, authority, authorities, voting, citizenship, obeying the law',
    keyPassages: `
      Rom 13:1-7; 1Pet 2:13-17; 1Tim 2:1-2; Acts 5:29; Matt 22:17-21; Titus 3:1; Dan 2:20-21; Prov 29:2; Prov 21:1;
      Ps 33:12; Mark 12:17; Prov 14:34; Ps 22:28; Isa 9:6; John 19:11; Phil 3:20; 2Chr 7:14; Jer 29:7; Prov 11:14;
      Ps 146:3; Prov 8:15; John 18:36; Deut 1:13`,
    navesEntries: ['Citizens > Duties of citizens', 'Government'],
  },
  {
    title: 'Aging',
    aliases: 'ageing, old age, growing old, getting older, elderly, seniors, grandparents, grandchildren, retirement',
    keyPassages: `
      Isa 46:4; Prov 16:31; Ps 92:12-15; 2Cor 4:16; Job 12:12; Ps 71:18; Lev 19:32; Ps 71:9; Ps 90:10-12; Prov 20:29;
      Prov 17:6; Titus 2:2-5; Ps 91:16; 1Tim 5:1-4; Ps 37:25; Prov 23:22; Eccl 12:1; Ps 73:26; Ruth 4:15; Deut 34:7;
      Prov 9:11; Ps 103:5; Job 32:7; Ps 139:16`,
    navesEntries: ['Old age', 'Longevity'],
  },
  {
    title: 'Youth',
    aliases: 'young people, teens, teenagers, young adults, peer pressure',
    keyPassages: `
      1Tim 4:12; Eccl 12:1; Ps 119:9-11; Jer 1:6-8; Eccl 11:9-10; 2Tim 2:22; Eph 6:1-3; Prov 22:6; Isa 40:30-31;
      1Pet 5:5; Lam 3:27; Ps 71:5; 1John 2:14; Rom 12:2; Prov 1:8-10; 1Cor 15:33; Titus 2:6-7; Prov 20:29; Jer 29:11;
      Prov 3:5-6; Ps 144:12; Prov 13:20; Gal 1:10; Joel 2:28; Exod 23:2`,
    navesEntries: ['Young men', 'Children > Counsel of parents to', 'Children > Commandments to'],
  },
];
