/** @time-zone Pacific/Auckland */
import { testDayCounting } from './testDayCounting';

testDayCounting('2027-02-28T11:00Z');
