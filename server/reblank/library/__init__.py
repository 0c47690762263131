"""The practice library: papers that an operator adds and that VIP users download."""
