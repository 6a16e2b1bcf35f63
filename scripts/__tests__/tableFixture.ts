export const HEADER =
  'min_pay,max_pay,dependents_1,dependents_2,dependents_3,dependents_4,dependents_5,' +
  'dependents_6,dependents_7,dependents_8,dependents_9,dependents_10,dependents_11';

/** Source: 근로소득 간이세액표 (소득세법 시행령 별표 2). */
export const ROW = '3000000,3020000,74350,56850,31940,26690,21440,17100,13730,10350,6980,3600,0';
