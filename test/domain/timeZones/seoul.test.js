/** @time-zone Asia/Seoul */
import { testDayCounting } from './testDayCounting';

testDayCounting('2027-02-28T15:00Z');
