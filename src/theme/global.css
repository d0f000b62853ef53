@import "tailwindcss" source(none);
@import "uniwind";

@source "../../src";
@source "../../App.js";

/* In a browser, a button lays out as a View does. */
@layer base {
  button {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    touch-action: manipulation;
  }

  button:enabled {
    cursor: pointer;
  }
}

/* The one palette. Screens name these tokens and never a colour. */
@layer theme {
  :root {
    @variant light {
      --color-page: #f5f7fa;
      --color-card: #ffffff;
      --color-line: #e5e7eb;
      --color-edge: #868e9c;
      --color-ink: #1f2937;
      --color-soft: #4b5563;
      --color-tint: #e8f7f0;
      --color-primary: #0b7a48;
      --color-on-primary: #ffffff;
      --color-run-key: #ffffff;
      --color-extra-key: #e8f7f0;
      --color-key-line: #c4cad4;
      --color-wicket-key: #b91c1c;
      --color-on-wicket-key: #ffffff;
      --color-chase: #b45309;
      --color-second-side: #4f46e5;
      --color-second-tint: #eef2ff;
      --color-caution: #92400e;
      --color-caution-tint: #fef3c7;
      --color-danger: #b91c1c;
      --color-danger-tint: #fee2e2;
    }

    @variant dark {
      --color-page: #0b1220;
      --color-card: #111827;
      --color-line: #1f2937;
      --color-edge: #6b7280;
      --color-ink: #ffffff;
      --color-soft: #9ca3af;
      --color-tint: #0f2a1e;
      --color-primary: #34d399;
      --color-on-primary: #0b1220;
      --color-run-key: #1f2937;
      --color-extra-key: #374151;
      --color-key-line: #374151;
      --color-wicket-key: #7f1d1d;
      --color-on-wicket-key: #fecaca;
      --color-chase: #fde047;
      --color-second-side: #818cf8;
      --color-second-tint: #1e1b4b;
      --color-caution: #fde047;
      --color-caution-tint: #3a2e08;
      --color-danger: #fca5a5;
      --color-danger-tint: #450a0a;
    }
  }
}

@theme {
  --spacing: 4px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --shadow-card: 0 1px 2px #0000000d;

  --color-scrim: #00000066;
  --color-band: #0a5c37;
  --color-on-fill: #ffffff;
  --color-wicket: #b91c1c;
  --color-four: #2563eb;
  --color-six: #0b7a48;
  --color-wide: #f59e0b;
  --color-on-wide: #1f2937;
  --color-noball: #7c3aed;
  --color-bye: #0369a1;
  --color-legbye: #0f766e;

  /* Teams' badges: 16 under white letters, then 16 under dark ones. */
  --color-team-1: #1d4ed8;
  --color-team-2: #c2410c;
  --color-team-3: #7e22ce;
  --color-team-4: #047857;
  --color-team-5: #be123c;
  --color-team-6: #0e7490;
  --color-team-7: #854d0e;
  --color-team-8: #334155;
  --color-team-9: #a21caf;
  --color-team-10: #4d7c0f;
  --color-team-11: #312e81;
  --color-team-12: #7f1d1d;
  --color-team-13: #134e4a;
  --color-team-14: #9d174d;
  --color-team-15: #57534e;
  --color-team-16: #075985;
  --color-team-17: #fde047;
  --color-team-18: #93c5fd;
  --color-team-19: #fdba74;
  --color-team-20: #86efac;
  --color-team-21: #f9a8d4;
  --color-team-22: #67e8f9;
  --color-team-23: #d8b4fe;
  --color-team-24: #bef264;
  --color-team-25: #fca5a5;
  --color-team-26: #5eead4;
  --color-team-27: #cbd5e1;
  --color-team-28: #fbbf24;
  --color-team-29: #a5b4fc;
  --color-team-30: #e7d3b1;
  --color-team-31: #f0abfc;
  --color-team-32: #d1fae5;

  --font-heading: "Montserrat_700Bold";
  --font-label: "Montserrat_600SemiBold";
  --font-body: "Poppins_400Regular";
  --font-icons: "ionicons";
}
