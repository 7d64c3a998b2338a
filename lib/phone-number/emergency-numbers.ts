/** Mobile networks accept these in every region. */
const UNIVERSAL_NUMBERS = ["112", "911"];

/**
 * Rows of [regions, their other emergency numbers]. The table lets the app hand a number to the
 * phone's dialer while offline. The server knows every region, and refuses what is missing here.
 */
const REGIONAL_NUMBERS: [regionCodes: string, numbers: string][] = [
  ["GB GG IE IM JE HK KE MO MY QA UG", "999"],
  ["FR GF GP MC MQ NC PF RE", "15 17 18"],
  ["DE EE", "110"],
  ["AE PL", "997 998 999"],
  ["AR", "100 101 107"],
  ["AT", "122 133 144"],
  ["AU", "000 106"],
  ["BD", "100 101 102 199 999"],
  ["BE", "100 101"],
  ["BG", "150 160 166"],
  ["BR", "128 190 192 193"],
  ["CH LI", "117 118 144"],
  ["CL", "131 132 133"],
  ["CN", "110 119 120"],
  ["CO", "119 123 132 156"],
  ["CY NG", "199"],
  ["CZ SK", "150 155 158"],
  ["DK", "114"],
  ["EG", "122 123 180"],
  ["ES", "085 088"],
  ["GR", "100 166 199"],
  ["HR", "93 94 192 193 194"],
  ["HU", "104 105 107"],
  ["ID", "110 113 118 119"],
  ["IL", "100 101 102"],
  ["IN", "100 101 102 108"],
  ["IT SM VA", "113 115 118"],
  ["JP TW", "110 119"],
  ["KR", "119"],
  ["KZ UA", "101 102 103"],
  ["LT RU", "01 02 03 101 102 103"],
  ["LU SI", "113"],
  ["LV", "01 02 03 110 113"],
  ["MA", "15 19 177"],
  ["MX", "060 065 066 068 080"],
  ["NO", "110 113"],
  ["NZ", "111"],
  ["PE", "105 116 117"],
  ["PH", "117"],
  ["PK", "15 16 115 1122"],
  ["PT", "115"],
  ["SA", "997 999"],
  ["SE", "90000"],
  ["SG", "993 995 999"],
  ["TH", "191 199 1669"],
  ["TR", "110 155"],
  ["VN", "113 114 115"],
  ["ZA", "10111 10177"],
];

export function isEmergencyNumber(digits: string, regionCode: string): boolean {
  const row = REGIONAL_NUMBERS.find(([regionCodes]) => regionCodes.split(" ").includes(regionCode));
  return [...UNIVERSAL_NUMBERS, ...(row?.[1].split(" ") ?? [])].includes(digits);
}
