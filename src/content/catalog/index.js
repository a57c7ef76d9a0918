export default [
  require('./asking-the-way.json'),
  require('./at-the-bar.json'),
  require('./at-the-doctors.json'),
  require('./at-the-hotel.json'),
  require('./at-the-market.json'),
  require('./everyday-idioms.json'),
  require('./false-friends.json'),
  require('./fare-and-avere.json'),
  require('./in-the-classroom.json'),
  require('./job-interview.json'),
  require('./renting-a-flat.json'),
  require('./taking-the-train.json'),
];
