"""Row sync between the devices of one account."""
