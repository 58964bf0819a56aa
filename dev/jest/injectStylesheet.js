const { StyleCollection } = require("react-native-css/native");

StyleCollection.inject(require("../dist/stylesheet.json"));
