@import "./base.css";
@import "./layout.css";
@import "./buttons.css";
@import "./forms.css";
@import "./tables.css";
@import "./feedback.css";
@import "./navigation.css";
@import "./barEditor.css";
