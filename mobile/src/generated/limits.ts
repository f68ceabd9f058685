// Generated from backend/openapi.json by `npm run api:generate`. Do not edit.
export const limits = {
  "SignUpRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "PasswordResetRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "ConfirmPasswordResetRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "minLength": 6,
      "maxLength": 6
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "UpdateAccountRequest": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    },
    "email": {
      "maxLength": 254
    },
    "currentPassword": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "ChangePasswordRequest": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 128
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "InterestScores": {
    "realistic": {
      "minimum": 0,
      "maximum": 100
    },
    "investigative": {
      "minimum": 0,
      "maximum": 100
    },
    "artistic": {
      "minimum": 0,
      "maximum": 100
    },
    "social": {
      "minimum": 0,
      "maximum": 100
    },
    "enterprising": {
      "minimum": 0,
      "maximum": 100
    },
    "conventional": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "CareerSuggestion": {
    "fitScore": {
      "minimum": 0,
      "maximum": 100
    },
    "reason": {
      "maxLength": 300
    }
  },
  "FitFactor": {
    "score": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "PlanDraft": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "steps": {
      "maxItems": 30
    }
  },
  "PlanStepDraft": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PlanStep": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "OnboardingRequest": {
    "interests": {
      "maxItems": 40,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "personalityTraits": {
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    },
    "personalityText": {
      "minLength": 1,
      "maxLength": 200
    },
    "workEntries": {
      "maxItems": 10
    },
    "maxTrainingMonths": {
      "minimum": 0,
      "maximum": 240
    }
  },
  "WorkEntry": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "years": {
      "minimum": 0,
      "maximum": 70
    }
  },
  "CreateFactRequest": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "UndoFactsRequest": {
    "factIds": {
      "maxItems": 200
    }
  },
  "UpdateFactRequest": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "UpdateConversationRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "SendMessageRequest": {
    "text": {
      "minLength": 1,
      "maxLength": 2000
    },
    "careerIds": {
      "maxItems": 5
    }
  },
  "Requirement": {
    "title": {
      "minLength": 1
    },
    "detail": {
      "minLength": 1
    }
  },
  "CareerLevel": {
    "title": {
      "minLength": 1
    },
    "requirement": {
      "minLength": 1
    }
  },
  "CareerFit": {
    "fitScore": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "PlanList": {
    "items": {
      "maxItems": 10
    }
  },
  "CreatePlanRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "steps": {
      "maxItems": 30
    }
  },
  "UpdatePlanRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "UpdatePlanStepRequest": {
    "text": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "GET /conversations": {
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "GET /conversations/{id}/messages": {
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "GET /careers": {
    "query": {
      "minLength": 2,
      "maxLength": 100
    },
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "GET /recommendations": {
    "limit": {
      "minimum": 1,
      "maximum": 100
    }
  }
} as const;
