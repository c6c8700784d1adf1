// The package has types for its main entry only. This entry is the same code without zone data.
declare module 'moment-timezone/moment-timezone' {
  import moment from 'moment-timezone';
  export = moment;
}
