/** @time-zone America/Los_Angeles */
import { testDayCounting } from './testDayCounting';

testDayCounting('2027-03-01T08:00Z');
