"""Store subscriptions and the VIP entitlement that they grant."""
