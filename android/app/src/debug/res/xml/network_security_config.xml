<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <!-- Metro and the development API, through `adb reverse` or the emulator's address for its host. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
        <domain includeSubdomains="false">10.0.2.2</domain>
    </domain-config>
</network-security-config>
