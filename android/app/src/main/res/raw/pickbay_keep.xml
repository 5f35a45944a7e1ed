<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to these resources by name, so the resource shrinker cannot see their use. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/order_alert,@drawable/ic_notification" />
