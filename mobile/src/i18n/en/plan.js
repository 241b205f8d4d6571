export default {
  'picker.chooseDate': 'Choose a date',
  'picker.chooseTime': 'Choose a time',
};
