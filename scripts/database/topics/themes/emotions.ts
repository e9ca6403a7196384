import type { ThemeDefinition } from './theme-definition';

export const EMOTIONS_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Anxiety',
    aliases: `
      anxious, anxiousness, anxieties, worry, worried, worries, worrying, nervous, nervousness, panic attacks,
      overthinking, worry and anxiety, anxiety and worry, anxiety and fear, fear and anxiety, do not worry,
      don’t worry, be anxious for nothing`,
    keyPassages: `
      Phil 4:6-7; 1Pet 5:6-7; Matt 6:25-34; John 14:27; Isa 41:10; Ps 55:22; Prov 12:25; Matt 11:28-30; 2Tim 1:7;
      Ps 94:19; Prov 3:5-6; Josh 1:9; Ps 34:4; Ps 56:3; Isa 35:4; Ps 23:4; Luke 12:22-26; Isa 26:3; Jer 17:7-8;
      John 14:1; Phil 4:13; Rom 8:38-39; Col 3:15; Heb 13:5-6; Phil 4:19`,
    navesEntries: ['Care > Remedy for care', 'Care', 'Peace > Spiritual', 'Faith > Enjoined'],
  },
  {
    title: 'Fear',
    aliases: `
      afraid, fearful, fears, scared, frightened, terrified, fear not, do not fear, do not be afraid,
      don’t be afraid, be not afraid, fearless, phobia, fear of failure, fear of the unknown, fear of the future`,
    keyPassages: `
      Isa 41:10; 2Tim 1:7; 1John 4:18; Ps 34:4; Josh 1:9; Ps 23:4; Ps 27:1; Ps 56:3-4; Phil 4:6-7; Deut 31:6;
      Prov 29:25; John 14:27; Isa 43:1-2; Ps 118:6; Rom 8:15; Matt 10:28-31; Isa 41:13; Ps 46:1-3; Deut 31:8;
      Heb 13:6; Isa 35:4; 1Pet 5:6-7; Ps 91:4-5; Prov 1:7; Ps 111:10`,
    navesEntries: ['Courage', 'Cowardice', 'Afflictions and adversities > Consolation in afflictions and adversities'],
  },
  {
    title: 'Depression',
    aliases: `
      depressed, despair, despairing, hopeless, hopelessness, sad, sadness, unhappy, downcast, feeling down,
      melancholy, suicidal, suicidal thoughts, mental health, mental illness, depression and anxiety,
      anxiety and depression, suicide, self-harm, feeling empty, feeling numb, feeling blue, feeling low`,
    keyPassages: `
      Ps 34:17-18; Matt 11:28-30; Isa 41:10; 1Pet 5:6-7; Deut 31:8; Ps 42:11; Jer 29:11; Ps 40:1-3; John 16:33;
      Ps 30:5; Phil 4:6-8; Ps 3:3; Ps 23:4; Prov 12:25; 2Cor 1:3-4; Rom 8:38-39; Ps 143:7-8; Ps 9:9; Isa 40:31;
      Josh 1:9; Prov 3:5-6; Ps 147:3; Rom 15:13; Ps 30:11; 1Kgs 19:4-5`,
    navesEntries: [
      'Afflictions and adversities > Consolation in afflictions and adversities',
      'Despondency',
      'Afflictions and adversities > Despondency in afflictions and adversities',
    ],
  },
  {
    title: 'Loneliness',
    aliases: `
      lonely, alone, lonesome, isolated, isolation, abandoned, abandonment, left out, never alone, not alone,
      God is with me, God is with you, feeling forgotten`,
    keyPassages: `
      Deut 31:6; Isa 41:10; Ps 27:10; Matt 28:20; Ps 25:16; Heb 13:5; Ps 68:5-6; Ps 23:4; John 14:16-18; Gen 2:18;
      Josh 1:9; Rom 8:38-39; 1Pet 5:7; Ps 147:3; 1Sam 12:22; Ps 139:7-10; Deut 31:8; Ps 34:18; Prov 18:24; Josh 1:5;
      Eccl 4:9-10; 2Tim 4:16-17; John 16:32; Isa 43:1-2; Ps 38:9`,
    navesEntries: [
      'God > Presence of God',
      'Fellowship > With God',
      'Afflictions and adversities > Consolation in afflictions and adversities',
    ],
  },
  {
    title: 'Grief',
    aliases: `
      grieve, grieved, grieving, mourn, mourning, loss, sorrow, sorrowful, bereavement, bereaved,
      loss of a loved one, losing a loved one, death of a loved one, grief and loss, funeral, sympathy, condolences,
      miscarriage, death of a parent, death of a child, death of a friend, losing a parent, losing a child,
      loss of a parent, loss of a child, losing someone`,
    keyPassages: `
      Rev 21:4; Ps 34:18; Matt 5:4; Ps 147:3; 1Thess 4:13-18; 2Cor 1:3-4; John 11:25-26; Ps 73:26; John 14:1-3;
      John 16:22; Ps 23:4; Matt 11:28-30; Isa 41:10; Isa 53:3-4; Ps 30:5; Rom 8:18; Eccl 3:1-4; Lam 3:31-33;
      John 11:33-35; 1Pet 5:7; Josh 1:9; Rom 8:28; Ps 116:15; Ps 56:8; Isa 61:1-3`,
    navesEntries: [
      'Bereavement',
      'Sorrow',
      'Afflictions and adversities > Consolation in afflictions and adversities',
      'Sympathy',
      'Mourning',
    ],
  },
  {
    title: 'Anger',
    aliases: 'angry, mad, rage, temper, frustration, frustrated, irritated, slow to anger, anger management',
    keyPassages: `
      Jas 1:19-20; Eph 4:26-27; Prov 15:1; Prov 29:11; Prov 14:29; Eccl 7:9; Prov 19:11; Ps 37:8-9; Prov 15:18;
      Eph 4:31-32; Prov 16:32; Col 3:8; Prov 22:24-25; Matt 5:21-24; Prov 29:22; Prov 14:17; Rom 12:19; Ps 103:8;
      Gal 5:19-21; Jas 4:1-2; Prov 25:28; Prov 12:16; 1Tim 2:8`,
    navesEntries: ['Anger', 'Meekness'],
  },
  {
    title: 'Stress',
    aliases: `
      stressed, stressed out, stressful, overwhelmed, pressure, burdened, stress and anxiety, anxiety and stress`,
    keyPassages: `
      Phil 4:6-7; Matt 11:28-30; John 14:27; Ps 55:22; 1Pet 5:6-7; Matt 6:31-34; Prov 3:5-6; Isa 41:10; Ps 118:5-6;
      Jas 1:2-4; Rom 8:28; Prov 12:25; Isa 40:31; Ps 94:19; Phil 4:13; John 16:33; Ps 46:1; Isa 26:3; Luke 10:41-42;
      Ps 61:1-2; Rom 8:31; 2Cor 4:8-9; Ps 119:143; Jer 17:7-8; Matt 6:25-27`,
    navesEntries: [
      'Care',
      'Peace > Spiritual',
      'Afflictions and adversities > Consolation in afflictions and adversities',
    ],
  },
  {
    title: 'Comfort',
    aliases: 'comforted, comforting, consolation, console, solace, God’s comfort, trauma, abuse, abused',
    keyPassages: `
      2Cor 1:3-5; Ps 23:4; Matt 11:28-30; Matt 5:4; Ps 119:76; Ps 119:50; Isa 41:10; Ps 34:18; John 14:26-27;
      Rev 21:4; Ps 147:3; Isa 49:13; John 16:33; Ps 46:1; Isa 66:13; 2Thess 2:16-17; Deut 31:8; Ps 9:9; Ps 94:19;
      Isa 40:1; John 14:1-3; John 14:16-18; Rom 15:4; Ps 27:1; Isa 51:12`,
    navesEntries: ['Afflictions and adversities > Consolation in afflictions and adversities', 'God > Comforter'],
  },
  {
    title: 'Heartbreak',
    aliases: `
      heartbroken, broken heart, brokenhearted, brokenness, heartache, breakup, hurt, hurting, rejection, rejected,
      feeling broken`,
    keyPassages: `
      Ps 34:18; Ps 147:3; Ps 73:26; Rev 21:4; Isa 41:10; Matt 11:28-30; John 14:27; 2Cor 12:9; Prov 3:5-6; Jer 29:11;
      Rom 8:28; 1Pet 5:7; Ps 55:22; Isa 61:1; Ps 51:17; Ps 27:10; John 15:18; Isa 53:3; 1Pet 2:4; Ps 94:14;
      Isa 43:18-19; John 16:33; Isa 57:15; John 1:11-12`,
    navesEntries: ['Afflictions and adversities > Consolation in afflictions and adversities', 'Sorrow'],
  },
  {
    title: 'Guilt and shame',
    aliases: 'guilt, guilty, shame, ashamed, shame and guilt, regret, remorse, condemnation, no condemnation',
    keyPassages: `
      Rom 8:1; 1John 1:9; Ps 103:10-12; Isa 61:7; Ps 34:4-5; Isa 54:4; Rom 10:11; Ps 32:5; Isa 1:18; 2Cor 5:17;
      Heb 10:22; Isa 43:25; Mic 7:19; Rom 3:23-24; Rom 5:1; 1John 3:19-20; Heb 12:2; Isa 50:7; 2Cor 7:10; Ps 51:1-2;
      Heb 8:12; Phil 3:13-14; John 3:17; 1John 2:1; Acts 3:19`,
    navesEntries: ['Shame', 'Sin > Forgiveness of sin', 'Conscience > Guilty', 'Remorse'],
  },
  {
    title: 'Jealousy',
    aliases: 'jealous, envy, envious, envied, comparison, comparing, jealousy and envy, envy and jealousy',
    keyPassages: `
      Jas 3:14-16; Prov 14:30; 1Cor 13:4; Prov 27:4; Gal 5:19-21; Exod 20:17; Jas 4:1-3; Phil 2:3; Gal 5:26;
      Song 8:6; 1Cor 3:3; Rom 13:13; Ps 37:1-3; Prov 23:17; Exod 34:14; 1Pet 2:1; Job 5:2; Eccl 4:4; Prov 6:34;
      Titus 3:3; Gal 6:4; Prov 24:1; Mark 7:21-23; 2Cor 10:12`,
    navesEntries: ['Envy', 'Jealousy'],
  },
  {
    title: 'Joy',
    aliases: 'joyful, joyous, rejoice, rejoicing, gladness, happy, happiness, cheerfulness, joy of the Lord',
    keyPassages: `
      Rom 15:13; Phil 4:4; Jas 1:2-3; Gal 5:22-23; Ps 16:11; Neh 8:10; John 16:24; Rom 12:12; John 15:11; Prov 17:22;
      Ps 118:24; 1Pet 1:8-9; 1Thess 5:16-18; Ps 30:5; John 16:22; Ps 37:4; Rom 14:17; Zeph 3:17; Eccl 3:12-13;
      Hab 3:17-18; Prov 10:28; Ps 126:5; Ps 144:15; Isa 12:2-3; Prov 3:13`,
    navesEntries: ['Joy > Other passages', 'Happiness > Of the righteous', 'Joy'],
  },
  {
    title: 'Peace',
    aliases: 'peaceful, peace of mind, inner peace, peace of God, calm, calmness, serenity, stillness, be still',
    keyPassages: `
      John 14:27; Phil 4:6-7; John 16:33; Isa 26:3; 2Thess 3:16; Matt 5:9; Col 3:15; Rom 12:18; Rom 15:13; Ps 4:8;
      Rom 5:1; Ps 29:11; Num 6:24-26; Heb 12:14; 1Pet 3:10-11; Gal 5:22-23; Ps 34:14; Ps 119:165; Rom 8:6; Isa 9:6;
      1Cor 14:33; Jas 3:17-18; 1Pet 5:7; Phil 4:9; Ps 46:10`,
    navesEntries: ['Peace > Spiritual', 'Peace'],
  },
];
