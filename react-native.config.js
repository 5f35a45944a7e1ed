module.exports = { assets: ['./assets/fonts', './assets/sounds'] };
